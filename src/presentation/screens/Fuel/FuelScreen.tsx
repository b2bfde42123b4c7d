import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function FuelScreen(): ReactElement {
  return <ScreenFrame title="Fuel">{null}</ScreenFrame>;
}
