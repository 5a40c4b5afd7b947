// SCAFFOLD
export function DeskNextEventItem(): null {
  return null;
}
