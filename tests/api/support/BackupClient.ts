import { randomBytes, randomUUID } from 'node:crypto';

export const UNKNOWN_BACKUP_ID = '0123456789AB';

export function generateVerifier() {
  return randomBytes(32).toString('hex');
}

export function generateFileName() {
  return `${randomUUID()}.jpg`;
}

export function buildCommit(overrides = {}) {
  return {
    revisionId: randomUUID(),
    baseRevisionId: null,
    encryptedDocument: Buffer.from('document').toString('base64'),
    fileNames: [],
    ...overrides,
  };
}

/** Reads the whole response. `body` is parsed JSON, or a Buffer for any other content type. */
export async function sendRequest(url, options = {}) {
  const response = await fetch(url, options);
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

/** Sends the requests of one backup. `headers` are added to each of them. */
export class BackupClient {
  constructor(
    readonly serverUrl: string,
    readonly backupId: string,
    readonly verifier: string | null = generateVerifier(),
    readonly headers = {},
  ) {}

  copyWith(overrides) {
    const { serverUrl, backupId, verifier, headers } = { ...this, ...overrides };
    return new BackupClient(serverUrl, backupId, verifier, headers);
  }

  getUrl(path = '') {
    return `${this.serverUrl}/backups/${this.backupId}${path}`;
  }

  getHeaders() {
    return { ...(this.verifier && { Authorization: `Bearer ${this.verifier}` }), ...this.headers };
  }

  send(method, path = '', { headers = {}, ...options } = {}) {
    const allHeaders = { ...this.getHeaders(), ...headers };
    return sendRequest(this.getUrl(path), { method, headers: allHeaders, ...options });
  }

  setVerifier() {
    return this.send('PUT', '/verifier');
  }

  listFiles() {
    return this.send('GET', '/files');
  }

  uploadFile(fileName = generateFileName(), body = Buffer.from('photo')) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    return this.send('PUT', `/files/${fileName}`, { headers, body });
  }

  /** Uploads `sizeBytes` random bytes under a new name, and returns the name. */
  async addFile(sizeBytes = 5) {
    const fileName = generateFileName();
    const { status } = await this.uploadFile(fileName, randomBytes(sizeBytes));
    if (status !== 204) throw new Error(`Upload returned status ${status}`);
    return fileName;
  }

  downloadFile(fileName = generateFileName()) {
    return this.send('GET', `/files/${fileName}`);
  }

  commitRevision(overrides = {}) {
    const headers = { 'Content-Type': 'application/json' };
    return this.send('PUT', '', { headers, body: JSON.stringify(buildCommit(overrides)) });
  }

  getRevision() {
    return this.send('GET');
  }

  deleteBackup() {
    return this.send('DELETE');
  }
}

export function requestBackupId(serverUrl, headers = {}) {
  return sendRequest(`${serverUrl}/backups`, { method: 'POST', headers });
}

/** Returns a client for a new ID that has no verifier yet. */
export async function createUnclaimedBackup(serverUrl) {
  const { body } = await requestBackupId(serverUrl);
  return new BackupClient(serverUrl, body.backupId);
}

export async function createBackup(serverUrl) {
  const client = await createUnclaimedBackup(serverUrl);
  const { status } = await client.setVerifier();
  if (status !== 204) throw new Error(`Setting the verifier returned status ${status}`);
  return client;
}
