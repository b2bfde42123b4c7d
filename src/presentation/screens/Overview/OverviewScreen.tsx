import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function OverviewScreen(): ReactElement {
  return <ScreenFrame title="Overview">{null}</ScreenFrame>;
}
