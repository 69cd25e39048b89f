export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);

/** Lets Expo's CLI run without internet access. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
