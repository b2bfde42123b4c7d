import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';

export function SettingsScreen(): ReactElement {
  return <ScreenFrame title="Settings">{null}</ScreenFrame>;
}
