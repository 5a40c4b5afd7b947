import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fillCells, getFillRange } from '../../../domain/sheet/editing/fill';
import { formatRange, type Axis } from '../../../domain/sheet/editing/ranges';
import {
  useSelection,
  useSheetContent,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import type { IconName } from '../../../types/icon';
import { ActionSheet, type MenuAction } from '../../common';

type FillSheetProps = { onClosed: () => void };

export function FillSheet({ onClosed }: FillSheetProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, pickRange } = useSheetEditor();
  const { cells } = useSheetContent();
  const selection = useSelection();

  function createAction(
    axis: Axis,
    icon: IconName,
    name: 'fillDown' | 'fillRight',
  ): MenuAction {
    const range = getFillRange(cells, selection, axis);
    const label = t(`sheet.actions.${name}`);
    return {
      icon,
      label: range ? `${label} (${formatRange(range)})` : label,
      disabledReason: range ? undefined : t(`sheet.actions.${name}Disabled`),
      onPress() {
        pickRange(range ?? selection);
        applyEdit((content, filledRange) =>
          fillCells(content, filledRange, axis),
        );
      },
    };
  }

  return (
    <ActionSheet
      title={t('sheet.actions.fill')}
      actions={[
        createAction('rowIndex', 'arrow-down', 'fillDown'),
        createAction('columnIndex', 'arrow-forward', 'fillRight'),
      ]}
      onClosed={onClosed}
    />
  );
}
