import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { isDefaultLayout } from '../../domain/menu';
import { showUndoToast } from '../../utils/toast';
import { Button } from '../common';

export function RestoreDefaultsButton(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const isDefault = useStore(settings, isDefaultLayout);

  function handlePress(): void {
    const { menuOrder, hiddenTools } = settings.getState();
    settings.updateState({ menuOrder: [], hiddenTools: [] });
    showUndoToast(t('premium.menuEditor.defaultsRestored'), () =>
      settings.updateState({ menuOrder, hiddenTools }),
    );
  }

  return (
    <Button
      variant="tinted"
      icon="refresh"
      label={t('premium.menuEditor.restoreDefaults')}
      isDisabled={isDefault}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
