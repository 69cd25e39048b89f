import type { TestServices } from '../testServices';

/**
 * `error`: one operation fails without effect. `kill`: it takes effect, a file write only by half,
 * and then it and every later operation fail, so that nothing more is stored.
 */
export type FaultMode = 'error' | 'kill';

const FILE_METHODS = ['listFileNames', 'getFileSize', 'readFile', 'moveFile', 'deleteFile'];

/** Wraps every request, file operation, secure-store call and SQL statement of `services`. */
export function createFaultInjector(services: TestServices, mode: FaultMode) {
  let remainingCount = Infinity;
  let failedOperation: string | null = null;

  function wrapOperation(name: string, operation, interruptedOperation = operation) {
    return async (...parameters) => {
      if (mode === 'kill' && failedOperation) throw new Error('The process was killed');
      if (remainingCount-- !== 0) return operation(...parameters);
      failedOperation = `${name} ${parameters[0]}`;
      if (mode === 'kill') await interruptedOperation(...parameters);
      throw new Error(`Injected fault in ${name}`);
    };
  }
  const wrapMethods = (target, names: string[]) =>
    Object.fromEntries(names.map((name) => [name, wrapOperation(name, target[name].bind(target))]));

  const { files, secureStore, backupServer } = services;
  const writeHalf = (directory, fileName, bytes) =>
    files.writeFile(directory, fileName, bytes.subarray(0, bytes.length / 2));

  return {
    services: {
      ...services,
      files: {
        ...wrapMethods(files, FILE_METHODS),
        writeFile: wrapOperation('writeFile', files.writeFile.bind(files), writeHalf),
      },
      secureStore: wrapMethods(secureStore, ['getItem', 'setItem', 'deleteItem']),
      backupServer: { ...backupServer, ...wrapMethods(backupServer, ['fetch']) },
      openSqlConnection: async () =>
        wrapMethods(await services.openSqlConnection(), ['query', 'executeScript', 'close']),
    } as TestServices,
    /** Counts from the next operation, which has index 0. */
    failAt: (operationIndex: number) => void (remainingCount = operationIndex),
    /** null when there were fewer operations than the index. */
    getFailedOperation: () => failedOperation,
  };
}
