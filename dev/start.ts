import { spawn } from 'node:child_process';

import { startDevBackupServer } from './backupServer/startDevBackupServer';
import { BACKUP_SERVER_PORT, EXPO_OFFLINE_ENVIRONMENT, PREVIEW_PORT } from './environment';

async function startPreview() {
  const databaseUrl = process.env.DATABASE_URL;
  const backupServer = await startDevBackupServer({ port: BACKUP_SERVER_PORT, databaseUrl });
  console.log(`Backup server (${databaseUrl ? 'PostgreSQL' : 'in memory'}): ${backupServer.url}`);

  const expoArguments = ['start', __dirname, '--web', '--localhost', '--port', `${PREVIEW_PORT}`];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, EXPO_PUBLIC_BACKUP_URL: backupServer.url },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

startPreview().catch((error: Error) => {
  console.error(`Preview failed to start: ${error.message}`);
  process.exit(1);
});
