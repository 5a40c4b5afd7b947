import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import {
  formatCoordinates,
  hasSameCoordinates,
} from '../../domain/map/coordinates';
import { mapNoteFormSchema } from '../../domain/map/form';
import type { MapNoteDraft } from '../../hooks/map/useMapNotes';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSheet } from '../../hooks/useFormSheet';
import type { Coordinates, MapNote } from '../../types/map';
import type { RecordContent } from '../../types/record';
import { FormSheet, FormTextField } from '../common';

type MapNoteFormSheetProps = {
  draft: MapNoteDraft;
  /** Called when the saved coordinates differ from those of `draft`. */
  onMove: (coordinates: Coordinates) => void;
  onClosed: () => void;
};

export function MapNoteFormSheet({
  draft: { loadedVersion, coordinates },
  onMove,
  onClosed,
}: MapNoteFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mapNotes } = useStores().collections;
  const form = useDraftForm(`mapNote/${loadedVersion?.id ?? 'new'}`, {
    resolver: zodResolver(mapNoteFormSchema),
    defaultValues: {
      title: loadedVersion?.title ?? '',
      note: loadedVersion?.note ?? '',
      coordinates: coordinates ? formatCoordinates(coordinates) : '',
    },
  });
  const controller = useFormSheet(form, { onSubmit: saveNote, onClosed });

  function saveNote(content: RecordContent<MapNote>): void {
    if (!loadedVersion) {
      mapNotes.createRecord(content);
    } else if (controller.isDirty || !mapNotes.getRecord(loadedVersion.id)) {
      mapNotes.saveEdit(loadedVersion, content);
    }
    if (coordinates && !hasSameCoordinates(coordinates, content)) {
      onMove(content);
    }
  }

  return (
    <FormSheet
      controller={controller}
      title={t(loadedVersion ? 'map.editNote' : 'map.newNote')}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('map.title')}
        placeholder={t('map.titlePlaceholder')}
        autoFocus={!loadedVersion}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('map.note')}
        placeholder={t('map.notePlaceholder')}
        multiline
      />
      <FormTextField
        control={form.control}
        name="coordinates"
        label={t('map.coordinates')}
        placeholder="35.6812, 139.7671"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
