import { range } from 'es-toolkit';
import { DAY_MS } from '../../src/constants/time';
import { normalizeCoordinates } from '../../src/domain/map/coordinates';
import { getNextVersionFields } from '../../src/domain/sync/versions';
import type { Language } from '../../src/i18n/resources';
import type { Coordinates, MapNote } from '../../src/types/map';
import type { SampleContext } from './sampleContext';

type Sample = Coordinates & Record<Language, [title: string, note: string]>;

const SAMPLES: Sample[] = [
  {
    lat: 35.6818,
    lon: 139.7662,
    en: [
      'Corner café',
      'Quiet before ten, with sockets at the window seats. Closed on Tuesdays.',
    ],
    ja: ['角の喫茶店', '10時前は静か。窓際の席にコンセントあり。火曜定休。'],
  },
  {
    lat: 35.6846,
    lon: 139.7702,
    en: ['Paper shop', 'Letter paper is upstairs. They mix ink to order.'],
    ja: ['紙の専門店', '便箋は2階。インクの調合も頼める。'],
  },
  {
    lat: 35.6786,
    lon: 139.7633,
    en: ['Design studio', 'Fifth floor. Ring 03-0000-0000 from the lobby.'],
    ja: ['デザイン事務所', '5階。ロビーから 03-0000-0000 へ。'],
  },
  {
    lat: 35.6794,
    lon: 139.7711,
    en: ['Soba lunch', 'Cash only. The queue starts at half past eleven.'],
    ja: ['お昼のそば屋', '現金のみ。11時半から並び始める。'],
  },
  {
    lat: 35.6857,
    lon: 139.7641,
    en: [
      'Reading bench',
      'In the shade after three. Cherry blossom in late March.',
    ],
    ja: ['読書のベンチ', '3時以降は日陰。3月下旬は桜がきれい。'],
  },
  {
    lat: 35.6764,
    lon: 139.7674,
    en: ['Bicycle park', 'The first two hours are free.'],
    ja: ['駐輪場', '最初の2時間は無料。'],
  },
];

/** The distance between the repeats of `SAMPLES` in the large sample, in degrees. */
const REPEAT_OFFSET = 0.012;
const REPEATS_PER_ROW = 3;

export function addMapSamples({
  stores,
  language,
  nowMs,
  scale,
}: SampleContext): void {
  const deviceId = stores.database.getDeviceId();
  const mapNotes = range(SAMPLES.length * scale).map((index): MapNote => {
    const sample = SAMPLES[index % SAMPLES.length];
    const repeatIndex = Math.floor(index / SAMPLES.length);
    const [title, note] = sample[language];
    return {
      id: `mapNote${index}`,
      title: repeatIndex === 0 ? title : `${title} ${repeatIndex + 1}`,
      note,
      ...normalizeCoordinates({
        lat:
          sample.lat +
          Math.floor(repeatIndex / REPEATS_PER_ROW) * REPEAT_OFFSET,
        lon: sample.lon - (repeatIndex % REPEATS_PER_ROW) * REPEAT_OFFSET,
      }),
      deleted: false,
      ...getNextVersionFields(undefined, {
        deviceId,
        nowMs: nowMs - (index + 1) * DAY_MS,
      }),
    };
  });
  stores.collections.mapNotes.versions.putRecords(mapNotes);
}
