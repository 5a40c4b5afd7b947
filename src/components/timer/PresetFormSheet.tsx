import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { DURATION_UNITS, splitDuration } from '../../domain/timer/format';
import { presetFormSchema } from '../../domain/timer/input';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSheet } from '../../hooks/useFormSheet';
import type { Preset } from '../../types/timer';
import { createId } from '../../utils/id';
import { FormSheet, FormTextField, Text } from '../common';
import { NumberFieldGrid } from './NumberFieldGrid';

type PresetFormSheetProps = {
  /** Undefined adds a preset. */
  preset?: Preset;
  onClosed: () => void;
};

export function PresetFormSheet({
  preset,
  onClosed,
}: PresetFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatchAction } = useStores().timer;
  const form = useDraftForm(`timerPreset/${preset?.id ?? 'new'}`, {
    resolver: zodResolver(presetFormSchema),
    defaultValues: {
      label: preset?.label ?? '',
      ...mapValues(splitDuration(preset?.durationMs ?? 0), String),
    },
  });
  const controller = useFormSheet(form, {
    onSubmit: values =>
      dispatchAction({
        type: 'savePreset',
        preset: { id: preset?.id ?? createId(), ...values },
      }),
    onClosed,
  });
  // The total belongs to no single field, so the form would not validate it again on a change.
  const durationIssue = presetFormSchema
    .safeParse(useWatch({ control: form.control }))
    .error?.issues.find(({ path }) => path[0] === 'durationMs');
  return (
    <FormSheet
      controller={controller}
      title={t(preset ? 'timer.presets.edit' : 'timer.presets.add')}
    >
      <NumberFieldGrid
        control={form.control}
        maxColumnCount={DURATION_UNITS.length}
        fields={DURATION_UNITS.map(name => ({
          name,
          label: t(`timer.fields.${name}`),
        }))}
      />
      {form.formState.isSubmitted && durationIssue && (
        <Text role="alert" variant="caption" color="danger">
          {durationIssue.message}
        </Text>
      )}
      <FormTextField
        control={form.control}
        name="label"
        label={t('timer.label')}
        placeholder={t('timer.labelPlaceholder')}
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
