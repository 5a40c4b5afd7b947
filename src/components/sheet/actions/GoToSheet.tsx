import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { CellRange } from '../../../domain/formula/grid';
import { parseRange } from '../../../domain/sheet/editing/ranges';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import { useFormSheet } from '../../../hooks/useFormSheet';
import { FormSheet, FormTextField } from '../../common';

type GoToSheetProps = { onClosed: () => void };

export function GoToSheet({ onClosed }: GoToSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pickRange } = useSheetEditor();
  const schema = z.object({
    range: z
      .string()
      .transform(parseRange)
      .pipe(
        z.custom<CellRange>(
          range => range !== undefined,
          t('sheet.selection.goToInvalid'),
        ),
      ),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { range: '' },
  });
  const controller = useFormSheet(form, {
    onSubmit: ({ range }) => pickRange(range),
    onClosed,
  });
  return (
    <FormSheet
      controller={{ ...controller, isDirty: false }}
      title={t('sheet.selection.goTo')}
      submitLabel={t('sheet.selection.goToSubmit')}
    >
      <FormTextField
        control={form.control}
        name="range"
        label={t('sheet.selection.goToField')}
        placeholder="B2:D9"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
