import { HOUR_MS } from '../../src/constants/time';
import { serializeStrokeData } from '../../src/domain/drawing/strokeData';
import { getNextVersionFields } from '../../src/domain/sync/versions';
import { SKETCHES } from './drawing/sketches';
import type { SampleContext } from './sampleContext';

const INTERVAL_MS = 31 * HOUR_MS;

export async function addDrawingSamples({
  services,
  stores,
  language,
  nowMs,
  scale,
}: SampleContext): Promise<void> {
  for (let index = 0; index < SKETCHES.length * scale; index += 1) {
    const { titles, drawSketch } = SKETCHES[index % SKETCHES.length];
    const strokePath = `drawings/sample${index}.json`;
    await services.files.writeText(
      strokePath,
      serializeStrokeData({ format: 'vector', strokes: drawSketch() }),
    );
    stores.collections.drawings.versions.putRecords([
      {
        id: `drawing${index}`,
        title: titles[language],
        strokePath,
        deleted: false,
        ...getNextVersionFields(undefined, {
          deviceId: stores.database.getDeviceId(),
          nowMs: nowMs - HOUR_MS - index * INTERVAL_MS,
        }),
      },
    ]);
  }
}
