import type { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

/** Copies another Android app's file, off the main thread. */
export async function copyFromProvider(source: File, copy: File): Promise<void> {
  try {
    await source.copy(copy);
    // A mail app may send through a pipe, which has no size and of which `copy` takes nothing.
    if (copy.size === 0) await copyAsync({ from: source.uri, to: copy.uri });
  } catch (error) {
    // The part that fitted would keep a full disk full.
    if (copy.exists) copy.delete();
    throw error;
  }
}
