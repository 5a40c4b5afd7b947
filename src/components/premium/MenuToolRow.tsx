import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { accents, spacing } from '../../constants/theme';
import { TOOLS, type ToolId } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { toggleToolVisibility } from '../../domain/menu';
import { showToast } from '../../utils/toast';
import { Card, IconBadge, SwitchIndicator, Text, Touchable } from '../common';

type MenuToolRowProps = { toolId: ToolId; dragHandle: ReactElement };

export function MenuToolRow({
  toolId,
  dragHandle,
}: MenuToolRowProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const isVisible = useStore(
    settings,
    ({ hiddenTools }) => !hiddenTools.includes(toolId),
  );
  const { icon, accent } = TOOLS[toolId];
  const title = t(`tools.${toolId}`);

  function handleToggle(): void {
    const hiddenTools = toggleToolVisibility(
      settings.getState().hiddenTools,
      toolId,
    );
    if (hiddenTools) {
      settings.updateState({ hiddenTools });
    } else {
      showToast(t('premium.menuEditor.lastTool'));
    }
  }

  return (
    <Card variant="flush" style={styles.card}>
      {dragHandle}
      <Touchable
        role="switch"
        aria-label={title}
        aria-checked={isVisible}
        onPress={handleToggle}
        style={styles.toggle}
      >
        <IconBadge
          icon={icon}
          accent={isVisible ? accent : accents.slate}
          size={38}
        />
        <Text
          weight="medium"
          color={isVisible ? 'text' : 'textMuted'}
          style={styles.title}
        >
          {title}
        </Text>
        <SwitchIndicator isOn={isVisible} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingLeft: spacing.xs,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
});
