import type { ReactElement } from 'react';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';

interface Props {
  message: string | null;
}

/** Keeps its line while empty, so that the sheet does not resize when a message appears. */
export function ShareStatus({ message }: Props): ReactElement {
  return (
    <AppText variant="label" aria-live="polite" style={layout.centeredText}>
      {message ?? ' '}
    </AppText>
  );
}
