import { WINDOW } from './nativeStubs';

interface View {
  instanceHandle: object;
  props: { testID?: string; text?: string; onLayout?: boolean };
  children: View[];
}

export interface ViewTree {
  /** The part of Fabric's interface that React's renderer calls. */
  uiManager: object;
  listViews(): View[];
  /** Gives each new view a size, without which a list mounts only its first cards. */
  sendLayoutEvents(): void;
}

function flattenViews(views: View[]): View[] {
  return views.flatMap((view) => [view, ...flattenViews(view.children)]);
}

export function createViewTree(onCommit: () => void): ViewTree {
  let rootViews: View[] = [];
  let dispatchEvent: (instanceHandle: object, name: string, event: object) => void;
  const measuredHandles = new WeakSet<object>();
  const cloneView = (view: View, props: object | undefined, children: View[]): View => ({
    ...view,
    props: { ...view.props, ...props },
    children: [...children],
  });

  return {
    uiManager: {
      createNode: (
        _tag: number,
        _name: string,
        _rootTag: number,
        props: object,
        instanceHandle: object,
      ) => ({ instanceHandle, props: { ...props }, children: [] }),
      cloneNodeWithNewProps: (view: View, props: object) => cloneView(view, props, view.children),
      cloneNodeWithNewChildren: (view: View) => cloneView(view, undefined, []),
      cloneNodeWithNewChildrenAndProps: (view: View, props: object) => cloneView(view, props, []),
      appendChild: (parent: View, child: View) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (views: View[], child: View) => views.push(child),
      completeRoot(_rootTag: number, views: View[]) {
        rootViews = views;
        onCommit();
      },
      registerEventHandler: (handler: typeof dispatchEvent) => (dispatchEvent = handler),
    },
    listViews: () => flattenViews(rootViews),
    sendLayoutEvents() {
      const layout = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
      for (const { instanceHandle, props } of flattenViews(rootViews)) {
        if (!props.onLayout || measuredHandles.has(instanceHandle)) continue;
        measuredHandles.add(instanceHandle);
        dispatchEvent(instanceHandle, 'topLayout', { layout });
      }
    },
  };
}
