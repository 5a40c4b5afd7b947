import {
  useEffect,
  useReducer,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Loads a component's code when it first renders. Unlike `React.lazy` it does not suspend,
 * because React then delays the content by 300 ms.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let LoadedComponent: ComponentType<Props> | undefined;

  return function LazyComponent(props: Props): ReactElement | null {
    const { showBoundary } = useErrorBoundary();
    const [, renderAgain] = useReducer(
      (renderCount: number) => renderCount + 1,
      0,
    );
    const isLoaded = LoadedComponent !== undefined;

    useEffect(() => {
      if (!isLoaded) {
        loadComponent().then(component => {
          LoadedComponent = component;
          renderAgain();
        }, showBoundary);
      }
    }, [isLoaded, showBoundary]);

    return LoadedComponent ? <LoadedComponent {...props} /> : null;
  };
}
