// SCAFFOLD
export function DeskTimerItem(): null {
  return null;
}
