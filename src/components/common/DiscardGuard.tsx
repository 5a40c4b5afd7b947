import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useId, useState, type ReactElement } from 'react';
import { DiscardDialog } from './DiscardDialog';

type DiscardGuardProps = {
  hasUnsavedInput: boolean;
  title?: string;
  message?: string;
  onDiscard?: () => void;
};

/** Of several guards on a screen only the last mounted asks, as it is the one on top. */
const guardIdsByAction = new WeakMap<NavigationAction, string>();

/** Asks before the user leaves a screen that has unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
  onDiscard,
  ...dialogTexts
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const guardId = useId();
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    guardIdsByAction.set(action, guardId);
    setBlockedAction(action);
  });
  if (!blockedAction || guardIdsByAction.get(blockedAction) !== guardId) {
    return null;
  }
  return (
    <DiscardDialog
      {...dialogTexts}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClosed={() => setBlockedAction(undefined)}
    />
  );
}
