import { utf8fromString } from '@exodus/bytes/utf8.js';
import { range } from 'es-toolkit';
import { HOUR_MS } from '../../src/constants/time';
import { MAX_RECENT_FILE_COUNT } from '../../src/domain/file/limits';
import {
  buildOrderCsv,
  buildPdf,
  FLOOR_PLAN_SVG,
  MINUTES,
  MOUNTAIN_SVG,
} from './file/documents';
import type { SampleContext } from './sampleContext';

export async function addFileSamples({
  services,
  stores,
  language,
  nowMs,
  scale,
}: SampleContext): Promise<void> {
  // The images are drawn as SVG, and the extension of their copy tells the browser so.
  // `sizeBytes` is the size that a real file of that kind would have.
  const samples = [
    {
      en: 'Spring catalogue.pdf',
      ja: '春のカタログ.pdf',
      sizeBytes: 4_180_000,
      extension: 'pdf',
      bytes: await buildPdf(24),
    },
    {
      en: 'Mount Fuji at dawn.jpg',
      ja: '夜明けの富士山.jpg',
      sizeBytes: 2_730_000,
      extension: 'svg',
      bytes: utf8fromString(MOUNTAIN_SVG),
    },
    {
      en: 'Meeting minutes.txt',
      ja: '議事録.txt',
      extension: 'txt',
      bytes: utf8fromString(MINUTES[language]),
    },
    {
      en: 'Payslip December.pdf',
      ja: '給与明細 12月.pdf',
      sizeBytes: 86_000,
      extension: 'pdf',
      bytes: await buildPdf(2, { isLocked: true }),
    },
    {
      en: 'Third floor seating plan after the April move (final).png',
      ja: '4月の移転後の3階オフィス座席レイアウト（最終版）.png',
      sizeBytes: 412_000,
      extension: 'svg',
      bytes: utf8fromString(FLOOR_PLAN_SVG),
    },
    {
      en: 'Orders 2026.csv',
      ja: '注文一覧 2026.csv',
      extension: 'csv',
      bytes: utf8fromString(buildOrderCsv(12_000)),
    },
  ];
  const fileCount = Math.min(samples.length * scale, MAX_RECENT_FILE_COUNT);
  for (const index of range(fileCount)) {
    const { extension, bytes, sizeBytes, ...names } =
      samples[index % samples.length];
    const path = `recentFiles/sample${index}.${extension}`;
    await services.files.writeBytes(path, bytes);
    stores.collections.recentFiles.putRecords([
      {
        id: `file${index}`,
        name:
          index < samples.length
            ? names[language]
            : `${index} ${names[language]}`,
        path,
        mime: '',
        sizeBytes: sizeBytes ?? bytes.length,
        openedAt: nowMs - (1 + index * index * 3) * HOUR_MS,
      },
    ]);
  }
}
