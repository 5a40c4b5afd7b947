import { useState, type ReactElement } from 'react';
import type { Proposal } from '../../types/extraction';
import { ExtractionProgressSheet } from './ExtractionProgressSheet';
import { ProposalSheet } from './ProposalSheet';

type ExtractionFlowProps = {
  sourceText: string;
  onSaved?: () => void;
  onClosed: () => void;
};

/** AI extract, from running the model to saving its proposal. It starts when it mounts. */
export function ExtractionFlow({
  sourceText,
  onSaved,
  onClosed,
}: ExtractionFlowProps): ReactElement {
  const [proposal, setProposal] = useState<Proposal>();
  return proposal ? (
    <ProposalSheet
      sourceText={sourceText}
      proposal={proposal}
      onSaved={onSaved}
      onClosed={onClosed}
    />
  ) : (
    <ExtractionProgressSheet
      sourceText={sourceText}
      onExtracted={setProposal}
      onCancelled={onClosed}
    />
  );
}
