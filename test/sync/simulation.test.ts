import { range } from 'es-toolkit';
import { runSimulation } from './simulation/simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);

// The simulation decides when a call times out, so no timeout may fire by itself.
beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each(range(SEED_COUNT))(
  'three devices converge and lose no stored edit with seed %i',
  async seed => {
    const outcome = await runSimulation(seed);
    const [versions] = outcome.versionsByDevice;
    expect(outcome).toEqual({
      versionsByDevice: [versions, versions, versions],
      cloudFileCount: versions.length,
      missingPaths: [],
      lostTokens: [],
    });
  },
);
