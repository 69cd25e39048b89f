import type { Bytes, FileStorage, StorageDirectory } from '@/services/files/fileStorage';

export class MemoryFileStorage implements FileStorage {
  /** While true, writes fail as they do on a full disk. */
  isFull = false;
  /** The chunks of each file, by `directory/fileName`. */
  protected readonly chunksByPath = new Map<string, Bytes[]>();

  getUri(directory: StorageDirectory, fileName: string): string {
    return `memory:///${directory}/${fileName}`;
  }

  async listFileNames(directory: StorageDirectory): Promise<string[]> {
    const paths = [...this.chunksByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
    return paths.map((path) => path.slice(directory.length + 1));
  }

  async getFileSize(directory: StorageDirectory, fileName: string): Promise<number | null> {
    const chunks = this.chunksByPath.get(`${directory}/${fileName}`);
    return chunks ? sumLengths(chunks) : null;
  }

  async readFile(directory: StorageDirectory, fileName: string): Promise<Bytes> {
    const chunks = this.getChunks(`${directory}/${fileName}`);
    const bytes = new Uint8Array(sumLengths(chunks));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  async writeFile(directory: StorageDirectory, fileName: string, bytes: Bytes): Promise<void> {
    this.assertHasSpace();
    await this.setChunks(`${directory}/${fileName}`, [new Uint8Array(bytes)]);
  }

  async appendFile(directory: StorageDirectory, fileName: string, bytes: Bytes): Promise<void> {
    this.assertHasSpace();
    const path = `${directory}/${fileName}`;
    await this.setChunks(path, [...this.getChunks(path), new Uint8Array(bytes)]);
  }

  async moveFile(
    source: StorageDirectory,
    target: StorageDirectory,
    fileName: string,
  ): Promise<void> {
    const targetPath = `${target}/${fileName}`;
    if (this.chunksByPath.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
    await this.setChunks(targetPath, this.getChunks(`${source}/${fileName}`));
    await this.setChunks(`${source}/${fileName}`, null);
  }

  deleteFile(directory: StorageDirectory, fileName: string): Promise<void> {
    return this.setChunks(`${directory}/${fileName}`, null);
  }

  /** null deletes the file. */
  protected async setChunks(path: string, chunks: Bytes[] | null): Promise<void> {
    if (chunks) this.chunksByPath.set(path, chunks);
    else this.chunksByPath.delete(path);
  }

  private getChunks(path: string): Bytes[] {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) throw new Error(`ENOENT: ${path}`);
    return chunks;
  }

  private assertHasSpace(): void {
    if (this.isFull) throw new Error('ENOSPC: No space left on device');
  }
}

function sumLengths(chunks: Bytes[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}
