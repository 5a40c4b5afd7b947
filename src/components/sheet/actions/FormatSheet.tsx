import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { getAlignment } from '../../../domain/sheet/editing/cellText';
import {
  countDecimalPlaces,
  findSampleCell,
  formatCells,
} from '../../../domain/sheet/editing/formats';
import { formatRange } from '../../../domain/sheet/editing/ranges';
import { isNumberValue } from '../../../domain/sheet/values/cellValue';
import { getDisplayText } from '../../../domain/sheet/values/formatting';
import {
  useSelection,
  useSheetContent,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { useModal } from '../../../hooks/useModal';
import { MAX_DECIMAL_PLACES, type CellFormat } from '../../../types/sheet';
import { BottomSheet, Chip, RowGroup, SegmentedControl } from '../../common';
import { ChipGroup } from './ChipGroup';
import { LayoutRows } from './LayoutRows';
import { StepperRow } from './StepperRow';

type FormatSheetProps = { onClosed: () => void };

const NUMBER_FORMATS = [
  { name: 'automatic', type: undefined, currencySymbol: undefined },
  { name: 'number', type: 'number', currencySymbol: undefined },
  { name: 'percent', type: 'percent', currencySymbol: undefined },
  { name: 'yen', type: 'currency', currencySymbol: '¥' },
  { name: 'dollar', type: 'currency', currencySymbol: '$' },
  { name: 'euro', type: 'currency', currencySymbol: '€' },
  { name: 'pound', type: 'currency', currencySymbol: '£' },
  { name: 'date', type: 'date', currencySymbol: undefined },
  { name: 'time', type: 'time', currencySymbol: undefined },
  { name: 'duration', type: 'duration', currencySymbol: undefined },
] as const;

const ALIGNMENTS = ['left', 'center', 'right'] as const;

export function FormatSheet({ onClosed }: FormatSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const { applyEdit, getValue } = useSheetEditor();
  const selection = useSelection();
  const sampleCellRef = findSampleCell(selection, getValue);
  const value = getValue(sampleCellRef);
  const format: CellFormat = useSheetContent().cellFormats[sampleCellRef] ?? {};

  function applyFormat(changes: CellFormat): void {
    applyEdit(content => formatCells(content, selection, changes));
  }

  return (
    <BottomSheet
      modal={modal}
      title={t('sheet.format.rangeTitle', { range: formatRange(selection) })}
    >
      <View style={styles.textStyles}>
        <Chip
          label={t('sheet.format.bold')}
          isSelected={format.isBold === true}
          onPress={() => applyFormat({ isBold: !format.isBold })}
        />
        <View style={styles.alignment}>
          <SegmentedControl
            options={ALIGNMENTS.map(alignment => ({
              value: alignment,
              label: t(`sheet.format.${alignment}`),
            }))}
            value={getAlignment(value, format)}
            onChange={alignment => applyFormat({ alignment })}
          />
        </View>
      </View>
      <ChipGroup
        label={
          isNumberValue(value)
            ? t('sheet.format.numbersLike', {
                text: getDisplayText(value, format),
              })
            : t('sheet.format.numbers')
        }
        options={NUMBER_FORMATS.map(({ name, type, currencySymbol }) => ({
          label: t(`sheet.format.${name}`),
          isSelected:
            format.type === type && format.currencySymbol === currencySymbol,
          onPress: () =>
            applyFormat({ type, currencySymbol, decimalPlaces: undefined }),
        }))}
      />
      <RowGroup variant="inset">
        <StepperRow
          title={t('sheet.format.decimals')}
          value={countDecimalPlaces(value, format)}
          min={0}
          max={MAX_DECIMAL_PLACES}
          step={1}
          decreaseLabel={t('sheet.format.fewerDecimals')}
          increaseLabel={t('sheet.format.moreDecimals')}
          onChange={decimalPlaces => applyFormat({ decimalPlaces })}
        />
        <LayoutRows />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  textStyles: { flexDirection: 'row', gap: spacing.md },
  alignment: { flex: 1 },
});
