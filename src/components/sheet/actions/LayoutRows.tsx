import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fitColumns,
  getColumnWidth,
  MAX_COLUMN_WIDTH,
  MIN_COLUMN_WIDTH,
  resizeColumns,
} from '../../../domain/sheet/editing/columnWidths';
import {
  useSelection,
  useSheetContent,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { ListRow, SwitchRow } from '../../common';
import { StepperRow } from './StepperRow';

const WIDTH_STEP = 14;

/** The rows of the Format sheet for column width and the frozen row. */
export function LayoutRows(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useSheetEditor();
  const { columnWidths, frozenRowCount } = useSheetContent();
  const selection = useSelection();
  return (
    <>
      <StepperRow
        title={t('sheet.format.columnWidth')}
        value={getColumnWidth(columnWidths, selection.left)}
        min={MIN_COLUMN_WIDTH}
        max={MAX_COLUMN_WIDTH}
        step={WIDTH_STEP}
        decreaseLabel={t('sheet.format.narrower')}
        increaseLabel={t('sheet.format.wider')}
        onChange={width =>
          applyEdit(content => resizeColumns(content, selection, width))
        }
      />
      <ListRow
        title={t('sheet.format.fitWidth')}
        titleColor="primary"
        trailing={null}
        onPress={() => applyEdit(fitColumns)}
      />
      <SwitchRow
        title={t('sheet.format.freeze')}
        isOn={frozenRowCount > 0}
        onChange={isOn =>
          applyEdit(content => ({ ...content, frozenRowCount: isOn ? 1 : 0 }))
        }
      />
    </>
  );
}
