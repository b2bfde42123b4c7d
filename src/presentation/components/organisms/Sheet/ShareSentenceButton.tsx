import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../../hooks/App/useServices';
import { useSharing } from '../../../hooks/App/useSharing';
import { formatQuote } from '../../../presenters/Common/attribution';
import type { Figure } from '../../../presenters/Common/Figure';
import { IconButton } from '../../atoms/Common/IconButton';

interface Props {
  /** What is shared, for screen readers. */
  subject: string;
  sourceIds: readonly string[];
  getFigure(): Figure | null;
}

/** Shares a figure's sentence in one tap. */
export function ShareSentenceButton({ subject, sourceIds, getFigure }: Props): ReactElement {
  const { notice, toastStore } = useServices();
  const { statusMessage, runShare } = useSharing();

  useEffect(() => {
    if (statusMessage) toastStore.getState().showToast(statusMessage);
  }, [statusMessage, toastStore]);

  function shareSentence(): void {
    const figure = getFigure();
    if (figure) void runShare((port) => port.shareText(formatQuote(figure, { sourceIds, notice })));
  }

  return <IconButton icon="share-outline" label={t`Share ${subject}`} onPress={shareSentence} />;
}
