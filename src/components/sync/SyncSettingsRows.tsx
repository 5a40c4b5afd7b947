// SCAFFOLD
export function SyncSettingsRows(): null {
  return null;
}
