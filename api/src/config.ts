import { z } from 'zod';

import { DEFAULT_LIMITS, type Limits } from './limits';

interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string | undefined;
  port: number;
  trustedProxyCount: number;
  logLevel: string;
  limits: Limits;
}

function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).refine((value) => {
    return Number.isInteger(value) && value >= min && value <= max;
  }, error);
}

const positiveInteger = createIntegerSchema(1);
// pg returns bytea as one hex string, and V8 limits a string to 512 MiB.
const objectSize = createIntegerSchema(1, 128 * 1024 ** 2);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required, for example postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://'),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65535).default(3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  MAX_DOCUMENT_BYTES: objectSize.default(DEFAULT_LIMITS.maxDocumentBytes),
  MAX_FILE_BYTES: objectSize.default(DEFAULT_LIMITS.maxFileBytes),
  MAX_BACKUP_BYTES: positiveInteger.default(DEFAULT_LIMITS.maxBackupBytes),
  MAX_FAILURES_PER_BACKUP: positiveInteger.default(DEFAULT_LIMITS.maxFailuresPerBackup),
  MAX_FAILURES_PER_ADDRESS: positiveInteger.default(DEFAULT_LIMITS.maxFailuresPerAddress),
  MAX_NEW_IDS_PER_ADDRESS: positiveInteger.default(DEFAULT_LIMITS.maxNewIdsPerAddress),
});

/** Treats an empty variable as unset. Throws an error that names every invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const messages = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(messages.join('; '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    host: data.HOST,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
    limits: {
      maxDocumentBytes: data.MAX_DOCUMENT_BYTES,
      maxFileBytes: data.MAX_FILE_BYTES,
      maxBackupBytes: data.MAX_BACKUP_BYTES,
      maxFailuresPerBackup: data.MAX_FAILURES_PER_BACKUP,
      maxFailuresPerAddress: data.MAX_FAILURES_PER_ADDRESS,
      maxNewIdsPerAddress: data.MAX_NEW_IDS_PER_ADDRESS,
    },
  };
}
