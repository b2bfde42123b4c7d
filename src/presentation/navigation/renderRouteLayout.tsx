import { t } from '@lingui/core/macro';
import { type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EmptyState } from '../components/molecules/Common/EmptyState';
import { QueryScope } from '../components/organisms/Screen/QueryScope';
import { useLanguage } from '../hooks/Preferences/useLanguage';

interface Props {
  children: ReactElement;
  route: { name: string };
}

function RouteLayout({ children, route }: Props): ReactElement {
  // Components do not subscribe to messages, so a new language remounts the screen.
  const { language } = useLanguage();
  const screen = (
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
  // The Dashboard has no gestures, so the app starts without evaluating gesture-handler.
  if (route.name === 'Dashboard') return screen;
  return <GestureHandlerRootView>{screen}</GestureHandlerRootView>;
}

/** Wraps every screen, so that each loads, refreshes and fails on its own. */
export function renderRouteLayout({ children, route }: Props): ReactElement {
  return <RouteLayout route={route}>{children}</RouteLayout>;
}
