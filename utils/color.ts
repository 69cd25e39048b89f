/** `hexColor` is `#RRGGBB`; the result is `#RRGGBBAA`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
