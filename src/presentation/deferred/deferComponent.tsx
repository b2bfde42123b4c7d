import { lazy, type ComponentType, type ReactElement } from 'react';

type DeferredBundle = typeof import('./deferredBundle');

/** A component of the deferred bundle, loaded when it first renders. It needs a `Suspense` above it. */
export function deferComponent<Props extends object>(
  selectComponent: (bundle: DeferredBundle) => ComponentType<Props>,
): ComponentType<Props> {
  return lazy(async () => ({ default: selectComponent(await import('./deferredBundle')) }));
}

/** As `deferComponent`, inside the gesture root that the screen's charts and swipes need. */
export function deferScreen(
  selectScreen: (bundle: DeferredBundle) => ComponentType,
): ComponentType {
  return deferComponent((bundle) => {
    const { GestureHandlerRootView } = bundle;
    const Screen = selectScreen(bundle);
    return function DeferredScreen(): ReactElement {
      return (
        <GestureHandlerRootView>
          <Screen />
        </GestureHandlerRootView>
      );
    };
  });
}
