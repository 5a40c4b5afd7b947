import { memo, type ReactElement } from 'react';
import { TOOLS } from '../../constants/tools';
import { formatCoordinates } from '../../domain/map/coordinates';
import type { MapNote } from '../../types/map';
import { truncateText } from '../../utils/text';
import { IconBadge, RecordCard } from '../common';

export type MapNoteCardHandlers = {
  onPressNote: (id: string) => void;
  onShowActions: (id: string) => void;
};

type MapNoteCardProps = MapNoteCardHandlers & { mapNote: MapNote };

const MAX_SUBTITLE_LENGTH = 200;

export const MapNoteCard = memo(function MapNoteCardView({
  mapNote,
  onPressNote,
  onShowActions,
}: MapNoteCardProps): ReactElement {
  return (
    <RecordCard
      title={mapNote.title}
      subtitle={
        truncateText(mapNote.note, MAX_SUBTITLE_LENGTH) ||
        formatCoordinates(mapNote)
      }
      leading={<IconBadge icon={TOOLS.map.icon} accent={TOOLS.map.accent} />}
      onPress={() => onPressNote(mapNote.id)}
      onShowActions={() => onShowActions(mapNote.id)}
    />
  );
});
