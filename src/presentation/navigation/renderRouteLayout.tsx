import { Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../components/molecules/Common/EmptyState';
import { QueryScope } from '../components/organisms/Screen/QueryScope';
import { layout } from '../components/theme/layout';
import { palette } from '../components/theme/palette';

/** Wraps every screen, so that each loads, refreshes and fails on its own. */
export function renderRouteLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <QueryScope>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <EmptyState
            icon="alert-circle-outline"
            title="This screen could not be shown"
            onRetry={resetErrorBoundary}
          />
        )}
      >
        <Suspense
          fallback={
            <ActivityIndicator aria-label="Loading" color={palette.accent} style={layout.fill} />
          }
        >
          {children}
        </Suspense>
      </ErrorBoundary>
    </QueryScope>
  );
}
