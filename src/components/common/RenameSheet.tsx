import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSheet } from '../../hooks/useFormSheet';
import { createTextSchema } from '../../utils/validation';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

type RenameSheetProps = {
  recordId: string;
  initialName: string;
  onSubmit: (name: string) => void;
  onClosed: () => void;
};

export function RenameSheet({
  recordId,
  initialName,
  onSubmit,
  onClosed,
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = z.object({
    name: createTextSchema(MAX_TITLE_LENGTH).min(1, t('common.nameRequired')),
  });
  const form = useDraftForm(`name/${recordId}`, {
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });
  const controller = useFormSheet(form, {
    onSubmit: ({ name }) => onSubmit(name),
    onClosed,
  });
  return (
    <FormSheet controller={controller} title={t('common.rename')}>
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
