import { useState } from 'react';
import type { ShareConfirmation, SharingPort } from '../../../application/ports/SharingPort';
import { useServices } from './useServices';

interface Sharing {
  /** The confirmation or failure of the last attempt. */
  statusMessage: string | null;
  runShare(share: (port: SharingPort) => Promise<ShareConfirmation>): Promise<void>;
}

export function useSharing(): Sharing {
  const { sharing } = useServices();
  const [statusMessage, setStatusMessage] = useState<string | null>(null);
  return {
    statusMessage,
    async runShare(share): Promise<void> {
      setStatusMessage(null);
      try {
        setStatusMessage(await share(sharing));
      } catch {
        setStatusMessage('Sharing failed. Please try again.');
      }
    },
  };
}
