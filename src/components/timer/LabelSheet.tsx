import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { labelFormSchema } from '../../domain/timer/input';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSheet } from '../../hooks/useFormSheet';
import { FormSheet, FormTextField } from '../common';

type LabelSheetProps = {
  /** Undefined for a timer that has not been started. */
  timerId?: string;
  initialLabel: string;
  /** An empty `label` removes it. */
  onSubmit: (values: { label: string }) => void;
  onClosed: () => void;
};

export function LabelSheet({
  timerId = 'new',
  initialLabel,
  ...callbacks
}: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm(`timerLabel/${timerId}`, {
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
