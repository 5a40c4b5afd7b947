import { useEffect, useRef, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { getEventProgress, listAgendaDays } from '../../domain/schedule/agenda';
import { getNextMinuteMs } from '../../domain/time/boundaries';
import type { DateSelection } from '../../hooks/schedule/useDateSelection';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useNow } from '../../hooks/useNow';
import type { CalendarEvent, EventsByDate } from '../../types/schedule';
import { AgendaDayTitle } from './AgendaDayTitle';
import { AgendaFooter } from './AgendaFooter';
import { EmptyDayRow } from './EmptyDayRow';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';

type AgendaListProps = {
  selection: DateSelection;
  /** While undefined, the list has only its header. */
  eventsByDate: EventsByDate | undefined;
  header: ReactElement;
};

/** The events by day, from the selected date on. */
export function AgendaList({
  selection,
  eventsByDate,
  header,
}: AgendaListProps): ReactElement {
  const { today, selectedDate } = selection;
  const contentStyle = useContentStyle();
  const nowMs = useNow(getNextMinuteMs);
  const [openedEvent, setOpenedEvent] = useState<CalendarEvent>();
  const listRef = useRef<SectionList<CalendarEvent, { date: string }>>(null);
  const days = eventsByDate ? listAgendaDays(eventsByDate, selectedDate) : [];

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [selectedDate]);

  return (
    <>
      <SectionList
        ref={listRef}
        sections={days.map(({ date, events }) => ({
          key: date,
          date,
          data: events,
        }))}
        keyExtractor={event => event.id}
        renderSectionHeader={({ section }) => (
          <AgendaDayTitle date={section.date} today={today} />
        )}
        renderItem={({ item: event, section }) => (
          <EventRow
            event={event}
            date={section.date}
            progress={
              section.date === today && !event.isAllDay
                ? getEventProgress(event, nowMs)
                : undefined
            }
            onPress={setOpenedEvent}
          />
        )}
        renderSectionFooter={({ section }) =>
          section.data.length === 0 ? <EmptyDayRow date={section.date} /> : null
        }
        ListHeaderComponent={header}
        ListFooterComponent={
          eventsByDate && <AgendaFooter selection={selection} />
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        windowSize={3}
        contentContainerStyle={contentStyle}
      />
      {openedEvent && (
        <EventSheet
          event={openedEvent}
          onClosed={() => setOpenedEvent(undefined)}
        />
      )}
    </>
  );
}
