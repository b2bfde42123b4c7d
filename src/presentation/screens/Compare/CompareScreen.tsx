import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function CompareScreen(): ReactElement {
  return <ScreenFrame title="Compare">{null}</ScreenFrame>;
}
