import { spawn } from 'node:child_process';

import { EXPO_OFFLINE_ENVIRONMENT, PREVIEW_PORT } from './environment';

const expoArguments = ['start', __dirname, '--web', '--localhost', '--port', String(PREVIEW_PORT)];
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
});
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
