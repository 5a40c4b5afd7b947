import {
  useEffect,
  useReducer,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Loads a screen's code when it first opens. Unlike `React.lazy` it does not suspend,
 * because React then delays the screen by 300 ms.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let LoadedScreen: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props): ReactElement | null {
    const { showBoundary } = useErrorBoundary();
    const [, renderAgain] = useReducer(
      (renderCount: number) => renderCount + 1,
      0,
    );
    const isLoaded = LoadedScreen !== undefined;

    useEffect(() => {
      if (!isLoaded) {
        loadScreen().then(component => {
          LoadedScreen = component;
          renderAgain();
        }, showBoundary);
      }
    }, [isLoaded, showBoundary]);

    return LoadedScreen ? <LoadedScreen {...props} /> : null;
  };
}
