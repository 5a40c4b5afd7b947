import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { isDefaultLayout } from '../../domain/menu';
import { useSetting } from '../../hooks/useSetting';
import { showUndoToast } from '../../utils/toast';
import { Button } from '../common';

export function RestoreDefaultsButton(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const menuOrder = useSetting('menuOrder');
  const hiddenTools = useSetting('hiddenTools');

  function handlePress(): void {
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
      isDisabled={isDefaultLayout({ menuOrder, hiddenTools })}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
