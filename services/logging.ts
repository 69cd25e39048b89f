/** Records a handled error in the device log. Error messages must not contain diary text. */
export function logError(error: unknown): void {
  console.warn(error);
}
