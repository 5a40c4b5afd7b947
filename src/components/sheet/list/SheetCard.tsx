import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countUsedRows } from '../../../domain/sheet/editing/regions';
import type { Sheet } from '../../../types/sheet';
import { formatDate } from '../../../utils/formatting';
import { RecordCard } from '../../common';
import { SheetThumbnail } from './SheetThumbnail';

type SheetCardProps = { sheet: Sheet; onShowActions: (sheet: Sheet) => void };

export const SheetCard = memo(function SheetCardView({
  sheet,
  onShowActions,
}: SheetCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowCountText = t('sheet.list.rowCount', {
    count: countUsedRows(sheet.cells),
  });
  return (
    <RecordCard
      title={sheet.name}
      subtitle={`${rowCountText} · ${formatDate(sheet.updatedAt, 'fullDate')}`}
      leading={<SheetThumbnail cells={sheet.cells} />}
      onPress={() => navigation.navigate('SheetEditor', { sheetId: sheet.id })}
      onShowActions={() => onShowActions(sheet)}
    />
  );
});
