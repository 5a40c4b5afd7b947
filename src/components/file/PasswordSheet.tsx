import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormSheet } from '../../hooks/useFormSheet';
import { FormSheet, FormTextField } from '../common';

type PasswordSheetProps = {
  onSubmit: (password: string) => void;
  onClosed: () => void;
};

export function PasswordSheet({
  onSubmit,
  onClosed,
}: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(
      z.object({ password: z.string().min(1, t('file.password.required')) }),
    ),
    defaultValues: { password: '' },
  });
  const controller = useFormSheet(form, {
    onSubmit: ({ password }) => onSubmit(password),
    onClosed,
  });
  return (
    <FormSheet
      controller={{ ...controller, isDirty: false }}
      title={t('file.password.title')}
      submitLabel={t('common.open')}
    >
      <FormTextField
        control={form.control}
        name="password"
        label={t('file.password.field')}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
