import type { ReactNode } from 'react';
import { useLoadStatus } from '../../hooks/useLoadStatus';
import { startLoading, type Loadable } from '../../storage/loader';
import { LoadingView } from './LoadingView';
import { ReadErrorView } from './ReadErrorView';
import { Screen } from './Screen';

type LoadGateProps = {
  sources: readonly Loadable[];
  /** Pass it when `children` renders the `Screen`, so that the other states have a header too. */
  screenTitle?: string;
  children: ReactNode;
};

/** Renders `children` once `sources` have loaded, and the loading or error state until then. */
export function LoadGate({
  sources,
  screenTitle,
  children,
}: LoadGateProps): ReactNode {
  const status = useLoadStatus(sources);
  if (status === 'ready') {
    return children;
  }
  const stateView =
    status === 'failed' ? (
      <ReadErrorView onRetry={() => startLoading(sources)} />
    ) : (
      <LoadingView />
    );
  return screenTitle === undefined ? (
    stateView
  ) : (
    <Screen title={screenTitle}>{stateView}</Screen>
  );
}
