import type { ReactElement } from 'react';
import type { FeedState } from '../../../../domain/sources/providerState';
import type { IconName } from '../../atoms/Common/Icon';
import { Tag } from '../../atoms/Common/Tag';
import { palette } from '../../theme/palette';

export type SourceState = FeedState | 'checking' | 'unknown';

interface Props {
  state: SourceState;
}

export const SOURCE_STATE_TAGS: Record<
  SourceState,
  { text: string; icon: IconName; color: string }
> = {
  ok: { text: 'Working', icon: 'checkmark-circle', color: palette.green },
  loading: { text: 'Catching up', icon: 'time', color: palette.amber },
  failing: { text: 'Failing', icon: 'alert-circle', color: palette.textDanger },
  'not-configured': { text: 'Not set up', icon: 'remove-circle', color: palette.grey },
  checking: { text: 'Checking', icon: 'ellipsis-horizontal-circle', color: palette.grey },
  unknown: { text: 'Unknown', icon: 'help-circle', color: palette.grey },
};

export function SourceStateTag({ state }: Props): ReactElement {
  return <Tag {...SOURCE_STATE_TAGS[state]} />;
}
