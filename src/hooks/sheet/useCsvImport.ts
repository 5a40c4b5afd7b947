import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import {
  CsvImportError,
  explainCsvRefusal,
} from '../../domain/sheet/csv/csvImportError';
import { fitColumns } from '../../domain/sheet/editing/columnWidths';
import {
  EMPTY_CONTENT,
  type SheetContent,
} from '../../domain/sheet/editing/content';
import { GRID_RANGE } from '../../domain/sheet/editing/ranges';
import { createSheetEngine } from '../../domain/sheet/engine/sheetEngine';
import { MAX_SHEET_SIZE_BYTES } from '../../domain/sheet/limits';
import { TEMPORARY_DIRECTORY } from '../../services/files';
import { preloadDetector } from '../../utils/preloadDetector';
import { truncateText } from '../../utils/text';
import { showErrorToast, showWriteErrorToast } from '../../utils/toast';
import { useExclusiveTask } from '../useExclusiveTask';

type CsvImport = { isImporting: boolean; startImport: () => Promise<void> };

export function useCsvImport(
  onImported: (name: string, content: SheetContent) => void,
): CsvImport {
  const { t } = useTranslation();
  const { clock, documentPicker, files } = useServices();
  const { runningTask, runTask } = useExclusiveTask<'import'>();

  async function readContent(path: string): Promise<SheetContent> {
    const bytes = await files
      .readBytes(path)
      .finally(() => files.removeFile(path));
    // The encoding detector is large, so it loads with the first import.
    const { importCsv } = await import('../../domain/sheet/csv/importCsv');
    const cells = importCsv(bytes);
    const { getValue } = createSheetEngine(cells, {
      getNowMs: () => clock.getWallTimeMs(),
    });
    return fitColumns({ ...EMPTY_CONTENT, cells }, GRID_RANGE, getValue);
  }

  async function importPickedFile(): Promise<void> {
    const [result] = await Promise.all([
      documentPicker.pickDocument({
        directory: TEMPORARY_DIRECTORY,
        maxSizeBytes: MAX_SHEET_SIZE_BYTES,
      }),
      preloadDetector(),
    ]);
    if (result.status === 'tooLarge') {
      throw new CsvImportError({
        reason: 'tooLarge',
        sizeBytes: result.sizeBytes,
      });
    }
    if (result.status === 'picked') {
      const { name, path } = result.document;
      const baseName = truncateText(
        name.replace(/\.\w+$/, ''),
        MAX_TITLE_LENGTH - 1,
      );
      onImported(baseName || t('common.untitled'), await readContent(path));
    }
  }

  function showFailure(error: unknown): void {
    if (error instanceof CsvImportError) {
      showErrorToast(explainCsvRefusal(error));
    } else {
      showWriteErrorToast(error, t('sheet.csv.readFailed'));
    }
  }

  return {
    isImporting: runningTask === 'import',
    startImport: () =>
      runTask('import', () => importPickedFile().catch(showFailure)),
  };
}
