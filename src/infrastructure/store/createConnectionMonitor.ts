import { NetworkError, TimeoutError, type EnergyApi } from '../../application/ports/EnergyApi';
import type { ConnectionState } from '../../application/ports/QueryStore';

export interface ConnectionMonitor {
  /** Records that the server answered, with any status. */
  reportResponse(): void;
  /** Asks the server's health probe, so that one failing route does not read as offline. */
  checkConnection(): Promise<void>;
}

/** What a request's error says about the connection. An error status is an answer too. */
export function classifyRequestError(error: unknown): ConnectionState {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof TimeoutError ? 'timing-out' : 'online';
}

export function createConnectionMonitor(
  api: Pick<EnergyApi, 'checkHealth'>,
  onChange: (state: ConnectionState) => void,
): ConnectionMonitor {
  let responseCount = 0;
  let pendingCheck: Promise<void> | undefined;

  async function runCheck(): Promise<void> {
    const responseCountAtStart = responseCount;
    const state = await api.checkHealth().then(() => 'online' as const, classifyRequestError);
    pendingCheck = undefined;
    // A response that arrived meanwhile is newer evidence than this check.
    if (responseCount === responseCountAtStart) onChange(state);
  }

  return {
    reportResponse(): void {
      responseCount += 1;
      onChange('online');
    },
    checkConnection: () => (pendingCheck ??= runCheck()),
  };
}
