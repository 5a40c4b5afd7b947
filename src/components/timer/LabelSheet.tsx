import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { labelFormSchema } from '../../domain/timer/input';
import { useFormSheet } from '../../hooks/useFormSheet';
import { FormSheet, FormTextField } from '../common';

type LabelSheetProps = {
  initialLabel: string;
  /** An empty `label` removes it. */
  onSubmit: (values: { label: string }) => void;
  onClosed: () => void;
};

export function LabelSheet({
  initialLabel,
  ...callbacks
}: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: initialLabel },
  });
  const controller = useFormSheet(form, callbacks);
  return (
    <FormSheet
      controller={controller}
      title={t(initialLabel ? 'common.rename' : 'timer.addLabel')}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('timer.label')}
        placeholder={t('timer.labelPlaceholder')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
