import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOL_IDS, type ToolId } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import {
  countVisibleTools,
  getOrderedToolIds,
  moveTool,
} from '../../domain/menu';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useSetting } from '../../hooks/useSetting';
import { SortableList, Text } from '../common';
import { MenuToolRow } from './MenuToolRow';
import { RestoreDefaultsButton } from './RestoreDefaultsButton';

type ToolItem = { id: ToolId };

export function MenuEditor(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const contentStyle = useContentStyle();
  const menuOrder = useSetting('menuOrder');
  const tools = useMemo(
    () => getOrderedToolIds(menuOrder).map(id => ({ id })),
    [menuOrder],
  );
  const getTitle = useCallback(({ id }: ToolItem) => t(`tools.${id}`), [t]);

  function handleMove(fromIndex: number, toIndex: number): void {
    settings.updateState({
      menuOrder: moveTool(menuOrder, fromIndex, toIndex),
    });
  }

  return (
    <SortableList
      data={tools}
      renderRow={renderRow}
      getTitle={getTitle}
      onMove={handleMove}
      initialNumToRender={tools.length}
      ListHeaderComponent={MenuSummary}
      ListFooterComponent={RestoreDefaultsButton}
      contentContainerStyle={contentStyle}
    />
  );
}

function renderRow({ id }: ToolItem, dragHandle: ReactElement): ReactElement {
  return <MenuToolRow toolId={id} dragHandle={dragHandle} />;
}

function MenuSummary(): ReactElement {
  const { t } = useTranslation();
  const visibleCount = countVisibleTools(useSetting('hiddenTools'));
  return (
    <View style={styles.summary}>
      <Text weight="semibold" isTabular>
        {t('premium.menuEditor.visibleCount', {
          visibleCount,
          totalCount: TOOL_IDS.length,
        })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('premium.menuEditor.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
