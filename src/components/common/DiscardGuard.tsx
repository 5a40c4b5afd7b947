import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardDialog } from './DiscardDialog';

type DiscardGuardProps = {
  hasUnsavedInput: boolean;
  title?: string;
  message?: string;
  onDiscard?: () => void;
};

/** Asks before the user leaves a screen that has unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
  onDiscard,
  ...dialogTexts
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );
  if (!blockedAction) {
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
