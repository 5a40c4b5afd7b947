// SCAFFOLD
export function DeskChecklistItem(): null {
  return null;
}
