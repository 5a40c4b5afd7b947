import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCellRef, getColumnName } from '../../../domain/formula/grid';
import {
  formatRange,
  listColumnIndexes,
} from '../../../domain/sheet/editing/ranges';
import {
  detectHeader,
  getSortRange,
  sortRows,
} from '../../../domain/sheet/editing/sort';
import { getDisplayText } from '../../../domain/sheet/values/formatting';
import {
  useSelection,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { useModal } from '../../../hooks/useModal';
import { BottomSheet, Icon, ListRow, RowGroup, SwitchRow } from '../../common';
import { ChipGroup } from './ChipGroup';

type SortSheetProps = { onClosed: () => void };

const DIRECTIONS = [
  { name: 'sortAscending', icon: 'arrow-up', isDescending: false },
  { name: 'sortDescending', icon: 'arrow-down', isDescending: true },
] as const;

export function SortSheet({ onClosed }: SortSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const { applyEdit, getContent, getValue } = useSheetEditor();
  const selection = useSelection();
  const [range] = useState(() => getSortRange(getContent().cells, selection));
  const [columnIndex, setColumnIndex] = useState(
    clamp(selection.left, range.left, range.right),
  );
  const [hasHeader, setHasHeader] = useState(() =>
    detectHeader(getContent(), range, getValue),
  );

  function getColumnLabel(index: number): string {
    const heading = getDisplayText(
      getValue(formatCellRef({ rowIndex: range.top, columnIndex: index })),
    );
    return hasHeader && heading
      ? heading
      : t('sheet.grid.column', { name: getColumnName(index) });
  }

  function applySort(isDescending: boolean): void {
    applyEdit(content =>
      sortRows(
        content,
        range,
        { columnIndex, isDescending, hasHeader },
        getValue,
      ),
    );
  }

  return (
    <BottomSheet
      modal={modal}
      title={t('sheet.actions.sortTitle', { range: formatRange(range) })}
    >
      <ChipGroup
        label={t('sheet.actions.sortColumn')}
        options={listColumnIndexes(range).map(index => ({
          label: getColumnLabel(index),
          isSelected: index === columnIndex,
          onPress: () => setColumnIndex(index),
        }))}
      />
      <RowGroup variant="inset">
        <SwitchRow
          title={t('sheet.actions.sortHeader')}
          isOn={hasHeader}
          onChange={setHasHeader}
        />
      </RowGroup>
      <RowGroup variant="inset">
        {DIRECTIONS.map(({ name, icon, isDescending }) => (
          <ListRow
            key={name}
            title={t(`sheet.actions.${name}`)}
            titleColor="primary"
            leading={<Icon name={icon} color="primary" />}
            trailing={null}
            onPress={() => modal.closeModalThen(() => applySort(isDescending))}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
