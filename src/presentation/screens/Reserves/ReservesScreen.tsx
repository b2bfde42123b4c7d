import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function ReservesScreen(): ReactElement {
  return <ScreenFrame title="Reserves">{null}</ScreenFrame>;
}
