import type { NavigationAction } from '@react-navigation/native';

/** The navigation container dispatches Android's back, so that action has no source route. */
export function isSystemBack(action: NavigationAction): boolean {
  return action.type === 'GO_BACK' && action.source === undefined;
}
