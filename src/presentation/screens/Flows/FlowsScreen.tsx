import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function FlowsScreen(): ReactElement {
  return <ScreenFrame title="Flows">{null}</ScreenFrame>;
}
