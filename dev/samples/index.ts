import { createStores } from '../../src/stores';
import type { FakeServices } from '../fakes';
import { addCalculatorSamples } from './calculator';
import { addChecklistSamples } from './checklist';
import { addContactSamples } from './contact';
import { addDrawingSamples } from './drawing';
import { addFileSamples } from './file';
import { addMapSamples } from './map';
import { addMemoSamples } from './memo';
import { addPhotoSamples } from './photo';
import { addQrSamples } from './qr';
import { addScheduleSamples } from './schedule';
import { addSheetSamples } from './sheet';
import { addTimerSamples } from './timer';
import { addWebSamples } from './web';

const SAMPLE_WRITERS = [
  addCalculatorSamples,
  addChecklistSamples,
  addContactSamples,
  addDrawingSamples,
  addFileSamples,
  addMapSamples,
  addMemoSamples,
  addPhotoSamples,
  addQrSamples,
  addScheduleSamples,
  addSheetSamples,
  addTimerSamples,
  addWebSamples,
];

/** Stores sample data as an earlier launch would have. No startup task runs. */
export async function addSampleData(
  services: FakeServices,
  scale: number,
): Promise<void> {
  const stores = createStores(services);
  await Promise.all(
    [stores.settings, ...Object.values(stores.collections)].map(source =>
      source.ensureLoaded(),
    ),
  );
  const context = {
    services,
    stores,
    scale,
    language: services.device.getLanguage(),
    nowMs: services.clock.getWallTimeMs(),
  };
  for (const addSamples of SAMPLE_WRITERS) {
    await addSamples(context);
  }
  await stores.database.flushWrites();
}
