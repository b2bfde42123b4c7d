import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ShareOutcome, SharingPort } from '../../../application/ports/SharingPort';
import { useServices } from './useServices';

interface Sharing {
  /** The confirmation or failure of the last attempt. */
  statusMessage: string | null;
  runShare(share: (port: SharingPort) => Promise<ShareOutcome>): Promise<void>;
}

function getConfirmation(outcome: ShareOutcome): string | null {
  if (outcome === 'shared') return null;
  return outcome === 'copied' ? t`Copied to the clipboard.` : t`Saved to your downloads.`;
}

export function useSharing(): Sharing {
  const { sharing } = useServices();
  const [statusMessage, setStatusMessage] = useState<string | null>(null);
  return {
    statusMessage,
    async runShare(share): Promise<void> {
      setStatusMessage(null);
      try {
        setStatusMessage(getConfirmation(await share(sharing)));
      } catch {
        setStatusMessage(t`Sharing failed. Please try again.`);
      }
    },
  };
}
