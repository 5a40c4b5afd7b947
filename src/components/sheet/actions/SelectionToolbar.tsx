import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import type { IconName } from '../../../types/icon';
import { showToast } from '../../../utils/toast';
import { Icon, Text, Touchable } from '../../common';
import { ChartSheet } from '../chart/ChartSheet';
import { CellActionSheet } from './CellActionSheet';
import { FillSheet } from './FillSheet';
import { FormatSheet } from './FormatSheet';
import { SortSheet } from './SortSheet';

type ToolbarAction = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
};

const MODALS = {
  fill: FillSheet,
  format: FormatSheet,
  sort: SortSheet,
  chart: ChartSheet,
  more: CellActionSheet,
};

export function SelectionToolbar(): ReactElement {
  const { t } = useTranslation();
  const { copySelection, pasteIntoSelection } = useSheetEditor();
  const [modalName, setModalName] = useState<keyof typeof MODALS>();
  const Modal = modalName && MODALS[modalName];

  function handleCopy(): void {
    copySelection({ isCut: false });
    showToast(t('common.copied'));
  }

  const actions: ToolbarAction[] = [
    { icon: 'copy-outline', label: t('common.copy'), onPress: handleCopy },
    {
      icon: 'clipboard-outline',
      label: t('sheet.actions.paste'),
      onPress: pasteIntoSelection,
    },
    {
      icon: 'arrow-down-circle-outline',
      label: t('sheet.actions.fill'),
      onPress: () => setModalName('fill'),
    },
    {
      icon: 'text-outline',
      label: t('sheet.format.title'),
      onPress: () => setModalName('format'),
    },
    {
      icon: 'swap-vertical',
      label: t('sheet.actions.sort'),
      onPress: () => setModalName('sort'),
    },
    {
      icon: 'bar-chart-outline',
      label: t('sheet.chart.title'),
      onPress: () => setModalName('chart'),
    },
    {
      icon: 'ellipsis-horizontal',
      label: t('common.more'),
      accessibilityLabel: t('sheet.actions.more'),
      onPress: () => setModalName('more'),
    },
  ];

  return (
    <View style={styles.toolbar}>
      {actions.map(({ icon, label, accessibilityLabel = label, onPress }) => (
        <Touchable
          key={icon}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} />
          <Text
            color="textMuted"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
      {Modal && <Modal onClosed={() => setModalName(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  action: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11 },
});
