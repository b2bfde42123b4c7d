import { t } from '@lingui/core/macro';
import { type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EmptyState } from '../components/molecules/Common/EmptyState';
import { QueryScope } from '../components/organisms/Screen/QueryScope';
import { useLanguage } from '../hooks/Preferences/useLanguage';

interface Props {
  children: ReactElement;
}

function RouteLayout({ children }: Props): ReactElement {
  // Components do not subscribe to messages, so a new language remounts the screen.
  const { language } = useLanguage();
  return (
    <QueryScope key={language.code}>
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

/** Wraps every screen, so that each loads, refreshes and fails on its own. */
export function renderRouteLayout({
  children,
  route,
}: Props & { route: { name: string } }): ReactElement {
  const screen = <RouteLayout>{children}</RouteLayout>;
  // The Dashboard has no gestures, so the app starts without evaluating gesture-handler.
  if (route.name === 'Dashboard') return screen;
  return <GestureHandlerRootView>{screen}</GestureHandlerRootView>;
}
