export function useAutomaticBackup(): void {}
