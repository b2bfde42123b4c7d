import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function GasScreen(): ReactElement {
  return <ScreenFrame title="Gas">{null}</ScreenFrame>;
}
