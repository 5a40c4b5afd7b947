import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../../constants/limits';
import { useStores } from '../../../context/StoresContext';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFormSheet } from '../../../hooks/useFormSheet';
import {
  DEFAULT_CHECKLIST_SETTINGS,
  scheduleSettingsSchema,
  type Checklist,
  type ChecklistSettings,
} from '../../../types/checklist';
import { createTextSchema } from '../../../utils/validation';
import { FormSheet, FormTextField } from '../../common';
import { ReminderPermissionBanner } from '../ReminderPermissionBanner';
import { NextResetHint } from './NextResetHint';
import { ScheduleFields } from './ScheduleFields';

type ChecklistFormSheetProps = {
  /** Without it, the form creates a checklist. */
  checklist?: Checklist;
  /** Runs after the sheet has closed. */
  onCreated?: (checklistId: string) => void;
  onClosed: () => void;
};

export function ChecklistFormSheet({
  checklist,
  onCreated,
  onClosed,
}: ChecklistFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useStores().checklist;
  const [initialSettings] = useState<ChecklistSettings>(
    checklist ?? DEFAULT_CHECKLIST_SETTINGS,
  );
  const schema = z.object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(
      1,
      t('checklist.form.titleRequired'),
    ),
    schedule: scheduleSettingsSchema,
  });
  const form = useDraftForm(`checklist/${checklist?.id ?? 'new'}`, {
    resolver: zodResolver(schema),
    defaultValues: {
      title: initialSettings.title,
      schedule: scheduleSettingsSchema.parse(initialSettings),
    },
  });
  const { field } = useController({ control: form.control, name: 'schedule' });
  const controller = useFormSheet(form, {
    onSubmit: ({ title, schedule }) =>
      // A restored draft is JSON, which omits the key of a reminder that was turned off.
      saveSettings({ reminderMinuteOfDay: undefined, ...schedule, title }),
    onClosed,
  });

  function saveSettings(settings: ChecklistSettings): void {
    if (checklist) {
      // Only the edited fields, so that a change synced while the form was open survives.
      const changes = pickBy(
        settings,
        (value, key) => !isEqual(value, initialSettings[key]),
      );
      store.updateChecklist(checklist.id, changes);
    } else {
      const { id } = store.createChecklist(settings);
      controller.modal.closeModalThen(() => onCreated?.(id));
    }
  }

  return (
    <FormSheet
      controller={controller}
      title={t(checklist ? 'checklist.form.editTitle' : 'checklist.list.add')}
      submitLabel={t(checklist ? 'common.save' : 'checklist.form.create')}
    >
      {field.value.reminderMinuteOfDay !== undefined && (
        <ReminderPermissionBanner />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label={t('checklist.form.title')}
        placeholder={t('checklist.form.titlePlaceholder')}
        autoFocus={!checklist}
        enterKeyHint="done"
      />
      <ScheduleFields
        settings={field.value}
        onChange={changes => field.onChange({ ...field.value, ...changes })}
      />
      <NextResetHint schedule={field.value} checklist={checklist} />
    </FormSheet>
  );
}
