export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
export const BACKUP_SERVER_PORT = PREVIEW_PORT + 1;

/** The PostgreSQL server on which tests and benchmarks create their own databases. */
export const TEST_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://hanamaru:hanamaru@127.0.0.1:5432/postgres';

/** Lets Expo's CLI run without internet access. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
