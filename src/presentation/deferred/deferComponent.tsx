import { createElement, use, type ComponentType, type ReactElement } from 'react';

type DeferredBundle = typeof import('./deferredBundle');

let bundlePromise: Promise<DeferredBundle> | undefined;

/**
 * All components wait on one promise, so that only the first suspends. With `lazy`, each would show
 * its fallback once, and React keeps a fallback up for 300 ms.
 */
function loadBundle(): Promise<DeferredBundle> {
  bundlePromise ??= Promise.resolve(import('./deferredBundle'));
  return bundlePromise;
}

/** A component of the deferred bundle, loaded when it first renders. It needs a `Suspense` above it. */
export function deferComponent<Props extends object>(
  selectComponent: (bundle: DeferredBundle) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredComponent(props: Props): ReactElement {
    return createElement(selectComponent(use(loadBundle())), props);
  };
}

/** As `deferComponent`, inside the gesture root that the screen's charts and swipes need. */
export function deferScreen(
  selectScreen: (bundle: DeferredBundle) => ComponentType,
): ComponentType {
  return function DeferredScreen(): ReactElement {
    const bundle = use(loadBundle());
    return (
      <bundle.GestureHandlerRootView>
        {createElement(selectScreen(bundle))}
      </bundle.GestureHandlerRootView>
    );
  };
}
