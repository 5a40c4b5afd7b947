import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { useFormSheet } from '../../hooks/useFormSheet';
import { createTextSchema } from '../../utils/validation';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

type NameSheetProps = {
  title: string;
  initialName: string;
  onSubmit: (name: string) => void;
  onClosed: () => void;
};

/** Asks for the name of a record. */
export function NameSheet({
  title,
  initialName,
  onSubmit,
  onClosed,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = z.object({
    name: createTextSchema(MAX_TITLE_LENGTH).min(1, t('common.nameRequired')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });
  const controller = useFormSheet(form, {
    onSubmit: ({ name }) => onSubmit(name),
    onClosed,
  });
  return (
    <FormSheet controller={controller} title={title}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
