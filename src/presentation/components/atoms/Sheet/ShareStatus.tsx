import type { ReactElement } from 'react';
import { layout } from '../../theme/layout';
import { AnnouncedText } from '../Common/AnnouncedText';

interface Props {
  message: string | null;
}

/** Keeps its line while empty, so that the sheet does not resize when a message appears. */
export function ShareStatus({ message }: Props): ReactElement {
  return (
    <AnnouncedText variant="label" style={layout.centeredText}>
      {message ?? ' '}
    </AnnouncedText>
  );
}
