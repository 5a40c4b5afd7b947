import type { ContactContent } from './contact';
import type { MemoText } from './memo';

export type ProposalType = 'contact' | 'memo';

/** The model's draft. It has fields for both types, so that the user can switch. */
export type Proposal = {
  type: ProposalType;
  contact: ContactContent;
  memo: MemoText;
  /** A phone number or e-mail address of the reply was not in the source text. */
  hasDroppedValues: boolean;
};
