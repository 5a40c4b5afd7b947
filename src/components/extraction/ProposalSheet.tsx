import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { memoFormSchema } from '../../domain/memo/form';
import { useContactForm } from '../../hooks/contact/useContactForm';
import { useRecordSaving } from '../../hooks/extraction/useRecordSaving';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDraftText } from '../../hooks/useDraftText';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Proposal, ProposalType } from '../../types/extraction';
import { Banner, FormSheet, FormTextField, SegmentedControl } from '../common';
import { ContactFields } from '../contact/ContactFields';
import { ExtractionHint } from './ExtractionHint';

type ProposalSheetProps = {
  sourceText: string;
  proposal: Proposal;
  onSaved?: () => void;
  onClosed: () => void;
};

const PROPOSAL_TYPES: ProposalType[] = ['contact', 'memo'];

/**
 * Each type has a form of its own, so that switching keeps the edits to both. The draft
 * keys include `sourceText`, so that a draft is restored only for the same text.
 */
export function ProposalSheet({
  sourceText,
  proposal,
  onSaved,
  onClosed,
}: ProposalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { saveContact, saveMemo } = useRecordSaving();
  const isLandscape = useIsLandscape();
  const [selectedType, selectType] = useDraftText(`proposalType/${sourceText}`);
  const type =
    PROPOSAL_TYPES.find(value => value === selectedType) ?? proposal.type;
  const contactForm = useContactForm(
    `proposalContact/${sourceText}`,
    proposal.contact,
  );
  const memoForm = useDraftForm(`proposalMemo/${sourceText}`, {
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
  const cellStyle = isLandscape && styles.column;

  return (
    <FormSheet
      hasCancelButton
      controller={{ ...controllers[type], isDirty }}
      title={t('extraction.title')}
      submitLabel={t(`extraction.${type}.save`)}
    >
      <View style={[styles.header, isLandscape && styles.columns]}>
        <View style={cellStyle}>
          <SegmentedControl
            options={PROPOSAL_TYPES.map(value => ({
              value,
              label: t(`extraction.${value}.label`),
            }))}
            value={type}
            onChange={selectType}
          />
        </View>
        <View style={cellStyle}>
          <ExtractionHint message={t('extraction.reviewHint')} />
        </View>
      </View>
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
            deps={['body']}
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

const styles = StyleSheet.create({
  header: { gap: 14 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
