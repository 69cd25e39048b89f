import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitUntil } from './waitUntil';

const API_DIRECTORY = path.join(__dirname, '../../../api');

/** Runs the production entry point on a free loopback port, with only `environment` set. */
export function spawnServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: API_DIRECTORY,
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let stdout = '';
  let stderr = '';
  child.stdout.on('data', (chunk) => (stdout += chunk));
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, stderr }));

  function waitForOutput(pattern) {
    return waitUntil(() => {
      const match = stdout.match(pattern);
      if (!match && child.exitCode !== null) throw new Error(`Server exited: ${stderr}`);
      return match;
    });
  }

  return {
    exit,
    waitForOutput,
    async waitForUrl() {
      const [, port] = await waitForOutput(/"port":(\d+),"msg":"Listening"/);
      return `http://127.0.0.1:${port}`;
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
