// SCAFFOLD
export function DeskCalendar(): null {
  return null;
}
