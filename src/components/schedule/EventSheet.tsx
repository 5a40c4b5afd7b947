import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastInstantMs } from '../../domain/schedule/agenda';
import { getLocalDate } from '../../domain/time/calendar';
import { useModal } from '../../hooks/useModal';
import type { CalendarEvent } from '../../types/schedule';
import { formatDate } from '../../utils/formatting';
import { BottomSheet, Icon, ListRow, RowGroup, Text } from '../common';
import { getEventTitle } from './eventText';

type EventSheetProps = { event: CalendarEvent; onClosed: () => void };

/** The untruncated details of an event. */
export function EventSheet({ event, onClosed }: EventSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  return (
    <BottomSheet modal={modal} title={t('schedule.eventDetails')}>
      <Text variant="heading" weight="semibold" selectable>
        {getEventTitle(event)}
      </Text>
      <RowGroup variant="inset">
        <TimeRows event={event} />
        {event.location ? (
          <ListRow
            leading={<Icon name="location-outline" color="textMuted" />}
            title={event.location}
          />
        ) : null}
        {event.calendarName ? (
          <ListRow
            leading={<Icon name="calendar" accent={event.color} />}
            title={event.calendarName}
          />
        ) : null}
      </RowGroup>
    </BottomSheet>
  );
}

function TimeRows({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { isAllDay, startMs, endMs } = event;
  const lastInstantMs = getLastInstantMs(event);
  const clockIcon = <Icon name="time-outline" color="textMuted" />;

  if (getLocalDate(startMs) === getLocalDate(lastInstantMs)) {
    const times = `${formatDate(startMs, 'time')} – ${formatDate(endMs, 'time')}`;
    return (
      <ListRow
        leading={clockIcon}
        title={formatDate(startMs, 'weekdayMonthDay')}
        subtitle={isAllDay ? t('schedule.allDay') : times}
      />
    );
  }
  const dateStyle = isAllDay ? 'fullDate' : 'dateTime';
  return (
    <>
      <ListRow
        leading={clockIcon}
        title={formatDate(startMs, dateStyle)}
        subtitle={t('schedule.starts')}
      />
      <ListRow
        leading={<Icon name="flag-outline" color="textMuted" />}
        title={formatDate(isAllDay ? lastInstantMs : endMs, dateStyle)}
        subtitle={t('schedule.ends')}
      />
    </>
  );
}
