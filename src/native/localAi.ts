import { EXTRACTION_INSTRUCTIONS } from '../domain/extraction/instructions';
import type { LocalAi } from '../services/localAi';
import NativeLocalAi from './specs/NativeLocalAi';

export function createNativeLocalAi(): LocalAi {
  return {
    async isAvailable() {
      const status = await NativeLocalAi.getAvailability();
      return status === 'available'
        ? { available: true }
        : { available: false, reason: status };
    },
    extract: text => NativeLocalAi.extractRecord(EXTRACTION_INSTRUCTIONS, text),
  };
}
