import { range } from 'es-toolkit';
import { MINUTE_MS } from '../../src/constants/time';
import type { SampleContext } from './sampleContext';

const CONTENTS = {
  en: [
    'https://cafe.example.com/menu?table=12',
    'Meeting room 4B, Tuesday at 14:00. Bring the printed proofs.',
    'Parcel locker 27, pick-up number 000-482',
    'https://events.example.org/stationery-fair/tickets',
    'https://example.com/portfolio',
    'Asset 0042: label printer, second floor',
  ],
  ja: [
    'https://cafe.example.com/menu?table=12',
    '火曜14時、会議室4B。校正刷りをお持ちください。',
    '宅配ロッカー27番 受取番号 000-482',
    'https://events.example.org/stationery-fair/tickets',
    'https://example.com/portfolio',
    '備品番号0042：ラベルプリンター（2階）',
  ],
};

const ENTRY_INTERVAL_MS = 587 * MINUTE_MS;

export function addQrSamples({
  stores,
  language,
  nowMs,
  scale,
}: SampleContext): void {
  const contents = CONTENTS[language];
  stores.collections.qrEntries.putRecords(
    range(contents.length * scale).map(index => ({
      id: `qr${index}`,
      kind: index % 3 === 1 ? 'created' : 'scanned',
      content: contents[index % contents.length],
      at: nowMs - index * ENTRY_INTERVAL_MS,
    })),
  );
}
