import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { focusSettingsFormSchema } from '../../domain/timer/input';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { FormSheet, RowGroup, SwitchRow, Text } from '../common';
import { NumberFieldGrid } from './NumberFieldGrid';

type FocusSettingsSheetProps = { onClosed: () => void };

const FIELD_NAMES = [
  'workMinutes',
  'roundCount',
  'shortBreakMinutes',
  'longBreakMinutes',
] as const;

export function FocusSettingsSheet({
  onClosed,
}: FocusSettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { dispatchAction } = useStores().timer;
  const { isAutoStart, ...numbers } = useTimerState().focus.settings;
  const form = useDraftForm('focusSettings', {
    resolver: zodResolver(focusSettingsFormSchema),
    defaultValues: { isAutoStart, ...mapValues(numbers, String) },
  });
  const { field: autoStartField } = useController({
    control: form.control,
    name: 'isAutoStart',
  });
  const controller = useFormSheet(form, {
    onSubmit: settings =>
      dispatchAction({ type: 'setFocusSettings', settings }),
    onClosed,
  });
  return (
    <FormSheet controller={controller} title={t('timer.focus.settings')}>
      <NumberFieldGrid
        control={form.control}
        maxColumnCount={isLandscape ? 4 : 2}
        fields={FIELD_NAMES.map(name => ({
          name,
          label: t(`timer.focus.${name}`),
        }))}
      />
      <Text variant="caption" color="textMuted">
        {t('timer.focus.settingsHint')}
      </Text>
      <RowGroup variant="inset">
        <SwitchRow
          title={t('timer.focus.autoStart')}
          subtitle={t('timer.focus.autoStartHint')}
          isOn={autoStartField.value}
          onChange={autoStartField.onChange}
        />
      </RowGroup>
    </FormSheet>
  );
}
