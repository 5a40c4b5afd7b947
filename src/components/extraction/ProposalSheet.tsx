import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { memoFormSchema } from '../../domain/memo/form';
import { useContactForm } from '../../hooks/contact/useContactForm';
import { useRecordSaving } from '../../hooks/extraction/useRecordSaving';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Proposal, ProposalType } from '../../types/extraction';
import { Banner, FormSheet, FormTextField, SegmentedControl } from '../common';
import { ContactFields } from '../contact/ContactFields';
import { ExtractionHint } from './ExtractionHint';

type ProposalSheetProps = {
  proposal: Proposal;
  onSaved?: () => void;
  onClosed: () => void;
};

const PROPOSAL_TYPES: ProposalType[] = ['contact', 'memo'];

/** Each type has a form of its own, so that switching keeps the edits to both. */
export function ProposalSheet({
  proposal,
  onSaved,
  onClosed,
}: ProposalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { saveContact, saveMemo } = useRecordSaving();
  const isLandscape = useIsLandscape();
  const [type, setType] = useState(proposal.type);
  const contactForm = useContactForm(
    `proposal/${proposal.contact.name}`,
    proposal.contact,
  );
  const memoForm = useForm({
    resolver: zodResolver(memoFormSchema),
    defaultValues: proposal.memo,
  });
  const controllers = {
    contact: useFormSheet(contactForm, {
      onSubmit(content) {
        saveContact(content);
        onSaved?.();
      },
      onClosed,
    }),
    memo: useFormSheet(memoForm, {
      onSubmit(text) {
        saveMemo(text);
        onSaved?.();
      },
      onClosed,
    }),
  };
  const isDirty = controllers.contact.isDirty || controllers.memo.isDirty;

  return (
    <FormSheet
      hasCancelButton
      controller={{ ...controllers[type], isDirty }}
      title={t('extraction.title')}
      submitLabel={t(`extraction.${type}.save`)}
    >
      <SegmentedControl
        options={PROPOSAL_TYPES.map(value => ({
          value,
          label: t(`extraction.${value}.label`),
        }))}
        value={type}
        onChange={setType}
      />
      <ExtractionHint message={t('extraction.reviewHint')} />
      {proposal.hasDroppedValues && type === proposal.type && (
        <Banner icon="alert-circle" message={t('extraction.droppedValues')} />
      )}
      {type === 'contact' ? (
        <ContactFields form={contactForm} hasTwoColumns={isLandscape} />
      ) : (
        <>
          <FormTextField
            control={memoForm.control}
            name="title"
            label={t('memo.title')}
          />
          <FormTextField
            multiline
            control={memoForm.control}
            name="body"
            label={t('memo.body')}
          />
        </>
      )}
    </FormSheet>
  );
}
