import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function CountryDetailScreen(): ReactElement {
  return <ScreenFrame title="CountryDetail">{null}</ScreenFrame>;
}
