import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function PowerScreen(): ReactElement {
  return <ScreenFrame title="Power">{null}</ScreenFrame>;
}
