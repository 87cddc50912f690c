export async function expireRestoreUndo(): Promise<void> {}
