import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { runInThisContext } from 'node:vm';

import type { Limits } from '@/api/src/limits';

import { createTestServices } from '../testServices';

/** The phone presets replace the global fetch with a mock. This is Node's own. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');

// Every test phone has the same address.
const SHARED_ADDRESS_LIMITS = { maxNewIdsPerAddress: 100_000, maxFailuresPerAddress: 100_000 };

/** The real routes in a process of their own, out of reach of fake timers and module mocks. */
export class BackupServerProcess {
  url: string;
  private child: ChildProcess;

  async start({ databaseUrl, limits }: { databaseUrl?: string; limits?: Partial<Limits> } = {}) {
    const options = { databaseUrl, limits: { ...SHARED_ADDRESS_LIMITS, ...limits } };
    this.child = fork(path.join(__dirname, 'serverEntryPoint.ts'), [JSON.stringify(options)], {
      execArgv: ['--import', 'tsx'],
    });
    [this.url] = await once(this.child, 'message');
  }

  async stop() {
    this.child.kill();
    await once(this.child, 'exit');
  }

  async setFault(fault: 'none' | 'timeout' | 'refuse' | 'notFound') {
    await nodeFetch(`${this.url}/dev/fault`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ fault }),
    });
  }

  /** A new phone that is connected to this server. */
  createServices(services = createTestServices()) {
    Object.assign(services.backupServer, { url: this.url, fetch: nodeFetch });
    return services;
  }
}

/** Runs a server with in-memory storage for the tests of the calling file. */
export function setUpBackupServer(limits?: Partial<Limits>) {
  const server = new BackupServerProcess();
  beforeAll(() => server.start({ limits }));
  afterEach(() => server.setFault('none'));
  afterAll(() => server.stop());
  return server;
}
