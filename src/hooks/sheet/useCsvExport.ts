import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { exportCsv } from '../../domain/sheet/csv/exportCsv';
import { createSheetEngine } from '../../domain/sheet/engine/sheetEngine';
import type { Sheet } from '../../types/sheet';
import { showToast, showWriteErrorToast } from '../../utils/toast';

/** A file name holds 255 bytes, and a code point takes up to four. */
const MAX_FILE_NAME_LENGTH = 60;

export function useCsvExport(): (sheet: Sheet) => Promise<void> {
  const { t } = useTranslation();
  const { clock, documentPicker } = useServices();
  return async ({ name, cells, cellFormats }) => {
    const engine = createSheetEngine(cells, {
      getNowMs: () => clock.getWallTimeMs(),
    });
    try {
      const result = await documentPicker.saveDocument({
        name: `${Array.from(name).slice(0, MAX_FILE_NAME_LENGTH).join('')}.csv`,
        mimeType: 'text/csv',
        text: exportCsv(engine, cellFormats),
      });
      if (result === 'saved') {
        showToast(t('sheet.csv.exported'));
      }
    } catch (error) {
      showWriteErrorToast(error, t('sheet.csv.exportFailed'));
    }
  };
}
