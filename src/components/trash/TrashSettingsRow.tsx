// SCAFFOLD
export function TrashSettingsRow(): null {
  return null;
}
