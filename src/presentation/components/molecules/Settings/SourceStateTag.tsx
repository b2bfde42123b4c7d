import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { IconName } from '../../atoms/Common/Icon';
import { Tag } from '../../atoms/Common/Tag';
import { palette } from '../../theme/palette';
import { translate } from '../../../i18n/translate';
import type { SourceState } from '../../../presenters/Sources/sourceState';

interface Props {
  state: SourceState;
}

const SOURCE_STATE_TAGS: Record<
  SourceState,
  { text: MessageDescriptor; icon: IconName; color: string }
> = {
  ok: {
    text: msg({ message: 'Working', context: 'state of a data source' }),
    icon: 'checkmark-circle',
    color: palette.green,
  },
  loading: {
    text: msg({ message: 'Catching up', context: 'state of a data source' }),
    icon: 'time',
    color: palette.amber,
  },
  overdue: {
    text: msg({ message: 'Partly delayed', context: 'state of a data source' }),
    icon: 'time',
    color: palette.amber,
  },
  failing: {
    text: msg({ message: 'Failing', context: 'state of a data source' }),
    icon: 'alert-circle',
    color: palette.textDanger,
  },
  'not-configured': {
    text: msg({ message: 'Not set up', context: 'state of a data source' }),
    icon: 'remove-circle',
    color: palette.grey,
  },
  checking: {
    text: msg({ message: 'Checking', context: 'state of a data source' }),
    icon: 'ellipsis-horizontal-circle',
    color: palette.grey,
  },
  unknown: {
    text: msg({ message: 'Unknown', context: 'state of a data source' }),
    icon: 'help-circle',
    color: palette.grey,
  },
};

export function getSourceStateLabel(state: SourceState): string {
  return translate(SOURCE_STATE_TAGS[state].text);
}

export function SourceStateTag({ state }: Props): ReactElement {
  return <Tag {...SOURCE_STATE_TAGS[state]} text={getSourceStateLabel(state)} />;
}
