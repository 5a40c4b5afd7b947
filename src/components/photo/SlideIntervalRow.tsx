// SCAFFOLD
export function SlideIntervalRow(): null {
  return null;
}
