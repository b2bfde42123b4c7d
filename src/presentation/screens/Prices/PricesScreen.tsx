import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function PricesScreen(): ReactElement {
  return <ScreenFrame title="Prices">{null}</ScreenFrame>;
}
