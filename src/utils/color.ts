/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` is 0..1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getTint(accent: string): string {
  return applyOpacity(accent, 0.13);
}
