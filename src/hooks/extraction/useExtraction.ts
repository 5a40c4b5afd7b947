import pTimeout, { TimeoutError } from 'p-timeout';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { EXTRACTION_TIMEOUT_MS, parseProposal } from '../../domain/extraction';
import type { LocalAi } from '../../services/localAi';
import type { Proposal } from '../../types/extraction';

/** Both are undefined while the model runs. */
type ExtractionResult = {
  proposal?: Proposal;
  failure?: 'unusable' | 'timeout';
};

async function requestProposal(
  localAi: LocalAi,
  sourceText: string,
): Promise<ExtractionResult> {
  try {
    const replyText = await pTimeout(localAi.extract(sourceText), {
      milliseconds: EXTRACTION_TIMEOUT_MS,
    });
    const proposal = parseProposal(replyText, sourceText);
    return proposal ? { proposal } : { failure: 'unusable' };
  } catch (error) {
    return { failure: error instanceof TimeoutError ? 'timeout' : 'unusable' };
  }
}

/** Runs the model on mount. `sourceText` must not change afterwards. */
export function useExtraction(
  sourceText: string,
): ExtractionResult & { retryExtraction: () => void } {
  const { localAi } = useServices();
  const [result, setResult] = useState<ExtractionResult>();

  useEffect(() => {
    if (!result) {
      void requestProposal(localAi, sourceText).then(setResult);
    }
  }, [localAi, result, sourceText]);

  return { ...result, retryExtraction: () => setResult(undefined) };
}
