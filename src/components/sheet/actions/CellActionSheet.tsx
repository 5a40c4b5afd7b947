import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { writeInput } from '../../../domain/sheet/editing/content';
import {
  formatRange,
  getLength,
  GRID_RANGE,
  listPositions,
} from '../../../domain/sheet/editing/ranges';
import {
  deleteLines,
  insertLines,
} from '../../../domain/sheet/editing/structure';
import {
  useSelection,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { showToast } from '../../../utils/toast';
import { ActionSheet, type MenuAction } from '../../common';

type CellActionSheetProps = { onClosed: () => void };

const LINE_KINDS = [
  { axis: 'rowIndex', name: 'Rows' },
  { axis: 'columnIndex', name: 'Columns' },
] as const;

export function CellActionSheet({
  onClosed,
}: CellActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, copySelection, startAutoSum } = useSheetEditor();
  const selection = useSelection();
  // Selected whole columns span every row, so they have no row actions, and the reverse.
  const lineKinds = LINE_KINDS.filter(
    ({ axis }) => getLength(selection, axis) < getLength(GRID_RANGE, axis),
  );

  function handleCut(): void {
    copySelection({ isCut: true });
    showToast(t('sheet.actions.cutDone'));
  }

  const actions: MenuAction[] = [
    {
      icon: 'calculator-outline',
      label: t('sheet.actions.autoSum'),
      onPress: startAutoSum,
    },
    { icon: 'cut-outline', label: t('sheet.actions.cut'), onPress: handleCut },
    {
      icon: 'backspace-outline',
      label: t('sheet.actions.clear'),
      onPress: () =>
        applyEdit(content => writeInput(content, listPositions(selection), '')),
    },
    ...lineKinds.map(({ axis, name }): MenuAction => ({
      icon: 'add-circle-outline',
      label: t(`sheet.actions.insert${name}`, {
        count: getLength(selection, axis),
      }),
      onPress: () =>
        applyEdit(content => insertLines(content, selection, axis)),
    })),
    ...lineKinds.map(({ axis, name }): MenuAction => ({
      icon: 'trash-outline',
      label: t(`sheet.actions.delete${name}`, {
        count: getLength(selection, axis),
      }),
      isDestructive: true,
      onPress: () =>
        applyEdit(content => deleteLines(content, selection, axis)),
    })),
  ];

  return (
    <ActionSheet
      title={formatRange(selection)}
      actions={actions}
      onClosed={onClosed}
    />
  );
}
