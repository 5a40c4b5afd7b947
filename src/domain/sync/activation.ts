import type { Settings } from '../../types/settings';

export function isSyncActive({ premium, syncEnabled }: Settings): boolean {
  return premium && syncEnabled;
}
