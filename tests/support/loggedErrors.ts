/** Silences `logError` for one test that provokes a failure, and returns the spy. */
export function captureLoggedErrors() {
  return jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}

afterEach(() => {
  if (jest.isMockFunction(console.warn)) jest.mocked(console.warn).mockRestore();
});
