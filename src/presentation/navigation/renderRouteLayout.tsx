import { t } from '@lingui/core/macro';
import { type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from '../components/molecules/Common/EmptyState';
import { QueryScope } from '../components/organisms/Screen/QueryScope';

/** Wraps every screen, so that each loads, refreshes and fails on its own. */
export function renderRouteLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <QueryScope>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <EmptyState
            icon="alert-circle-outline"
            title={t`This screen could not be shown`}
            onRetry={resetErrorBoundary}
          />
        )}
      >
        {children}
      </ErrorBoundary>
    </QueryScope>
  );
}
