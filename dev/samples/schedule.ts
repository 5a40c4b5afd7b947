import { range } from 'es-toolkit';
import moment from 'moment';
import { accents } from '../../src/constants/theme';
import type { Language } from '../../src/i18n/resources';
import type { CalendarEvent, TimeRange } from '../../src/types/schedule';
import type { SampleContext } from './sampleContext';

type Translated = Record<Language, string>;

type SampleEvent = {
  title: Translated;
  location?: Translated;
  calendar: { name: Translated; color: string };
  /** One occurrence per entry, in days from today. */
  dayOffsets: number[];
} & ({ startTime: string; minuteCount: number } | { dayCount: number });

const WORK = { name: { en: 'Work', ja: '仕事' }, color: accents.rose };
const HOME = { name: { en: 'Home', ja: '自宅' }, color: accents.emerald };
const TRAVEL = { name: { en: 'Travel', ja: '旅行' }, color: accents.sky };

const SAMPLE_EVENTS: SampleEvent[] = [
  {
    title: { en: 'Morning check-in', ja: '朝会' },
    location: { en: 'Video call', ja: 'オンライン' },
    calendar: WORK,
    dayOffsets: [-3, 0],
    startTime: '09:30',
    minuteCount: 20,
  },
  {
    title: { en: 'Team review', ja: '定例会議' },
    location: { en: 'Room 4B', ja: '第2会議室' },
    calendar: WORK,
    dayOffsets: [-14, 0, 7, 14, 21, 28, 35],
    startTime: '10:30',
    minuteCount: 60,
  },
  {
    title: { en: 'Dinner with Aiko', ja: '愛子さんと夕食' },
    location: { en: 'Kagurazaka', ja: '神楽坂' },
    calendar: HOME,
    dayOffsets: [0],
    startTime: '19:00',
    minuteCount: 120,
  },
  {
    title: { en: 'Calligraphy class', ja: '書道教室' },
    location: { en: 'Community centre', ja: '区民センター' },
    calendar: HOME,
    dayOffsets: [1, 29],
    startTime: '14:00',
    minuteCount: 90,
  },
  {
    title: { en: 'Mum’s birthday', ja: '母の誕生日' },
    calendar: HOME,
    dayOffsets: [3],
    dayCount: 1,
  },
  {
    title: {
      en: 'Spring catalogue: final proofs with the design, sales and print teams',
      ja: '春の新商品カタログ最終校正（デザイン部・営業部・印刷会社との合同確認）',
    },
    location: { en: 'Head office, 12th floor', ja: '本社12階 大会議室' },
    calendar: WORK,
    dayOffsets: [4],
    startTime: '13:00',
    minuteCount: 150,
  },
  {
    title: { en: 'Night bus to Kyoto', ja: '京都行き夜行バス' },
    location: { en: 'Shinjuku', ja: '新宿' },
    calendar: TRAVEL,
    dayOffsets: [7],
    startTime: '22:40',
    minuteCount: 470,
  },
  {
    title: { en: 'Kyoto trip', ja: '京都旅行' },
    calendar: TRAVEL,
    dayOffsets: [8],
    dayCount: 2,
  },
  {
    title: { en: 'Dentist', ja: '歯科検診' },
    calendar: HOME,
    dayOffsets: [19],
    startTime: '17:30',
    minuteCount: 45,
  },
];

function getOccurrenceRange(
  sample: SampleEvent,
  day: moment.Moment,
): TimeRange {
  if ('dayCount' in sample) {
    const end = day.clone().add(sample.dayCount, 'days');
    return { startMs: day.valueOf(), endMs: end.valueOf() };
  }
  const start = day.clone().add(moment.duration(sample.startTime));
  const end = start.clone().add(sample.minuteCount, 'minutes');
  return { startMs: start.valueOf(), endMs: end.valueOf() };
}

/** Every sample occurrence, moved `shiftDayCount` days later. */
function buildEvents(
  { language, nowMs }: SampleContext,
  shiftDayCount: number,
): CalendarEvent[] {
  const firstDay = moment(nowMs).startOf('day').add(shiftDayCount, 'days');
  return SAMPLE_EVENTS.flatMap((sample, sampleIndex) =>
    sample.dayOffsets.map(dayOffset => ({
      id: `${shiftDayCount}/${sampleIndex}/${dayOffset}`,
      title: sample.title[language],
      location: sample.location?.[language] ?? '',
      calendarName: sample.calendar.name[language],
      color: sample.calendar.color,
      isAllDay: 'dayCount' in sample,
      ...getOccurrenceRange(sample, firstDay.clone().add(dayOffset, 'days')),
    })),
  );
}

export async function addScheduleSamples(
  context: SampleContext,
): Promise<void> {
  const { weather } = context.stores;
  const { calendar, permissions } = context.services;
  calendar.setEvents(
    range(context.scale).flatMap(copyIndex => buildEvents(context, copyIndex)),
  );
  permissions.setStatus('calendar', 'granted');
  await weather.state.ensureLoaded();
  await weather.enableWeather();
}
