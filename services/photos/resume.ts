export async function resumeShots(): Promise<void> {}
