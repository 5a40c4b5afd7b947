import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import { isMainlyJapanese, MAX_SOURCE_LENGTH } from '../../domain/extraction';
import type { AiAvailability } from '../../services/localAi';
import { countCharacters } from '../../utils/text';
import { usePolling } from '../usePolling';

const POLLING_INTERVAL_MS = 10 * SECOND_MS;

/** In UTF-16 units, so it covers any text within the limit and bounds the work on a longer one. */
const LANGUAGE_SAMPLE_LENGTH = 2 * MAX_SOURCE_LENGTH;

/** The message that says why AI extract cannot run on `sourceText`, or undefined when it can. */
export function useExtractionDisabledReason(
  sourceText: string,
): string | undefined {
  const { t } = useTranslation();
  const { localAi } = useServices();
  const [availability, setAvailability] = useState<AiAvailability>();
  const isJapanese = useMemo(
    () => isMainlyJapanese(sourceText.slice(0, LANGUAGE_SAMPLE_LENGTH)),
    [sourceText],
  );

  const refreshAvailability = useCallback(
    async () => setAvailability(await localAi.isAvailable()),
    [localAi],
  );
  // The check can start a model download, which text in another language does not need.
  usePolling(refreshAvailability, {
    intervalMs: POLLING_INTERVAL_MS,
    isEnabled: isJapanese && !availability?.available,
  });

  if (!isJapanese) {
    return t('extraction.disabledReasons.notJapanese');
  }
  if (!availability?.available) {
    return t(
      `extraction.disabledReasons.${availability?.reason ?? 'checking'}`,
    );
  }
  return countCharacters(sourceText) > MAX_SOURCE_LENGTH
    ? t('extraction.disabledReasons.tooLong', { maxLength: MAX_SOURCE_LENGTH })
    : undefined;
}
