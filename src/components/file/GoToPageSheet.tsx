import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createPageNumberSchema } from '../../domain/file/pageNumber';
import { useFormSheet } from '../../hooks/useFormSheet';
import { FormSheet, FormTextField } from '../common';

type GoToPageSheetProps = {
  pageCount: number;
  onSelectPage: (pageNumber: number) => void;
  onClosed: () => void;
};

export function GoToPageSheet({
  pageCount,
  onSelectPage,
  onClosed,
}: GoToPageSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(
      z.object({ pageNumber: createPageNumberSchema(pageCount) }),
    ),
    defaultValues: { pageNumber: '' },
  });
  const controller = useFormSheet(form, {
    onSubmit: ({ pageNumber }) => onSelectPage(pageNumber),
    onClosed,
  });
  return (
    <FormSheet
      controller={{ ...controller, isDirty: false }}
      title={t('file.pages.goTo')}
      submitLabel={t('file.pages.submit')}
    >
      <FormTextField
        control={form.control}
        name="pageNumber"
        label={t('file.pages.field', { pageCount })}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
