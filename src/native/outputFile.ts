import { fileSystem } from './fileSystem';
import { awaitWrite } from './nativeErrors';

/** Awaits a native write to `outputPath`, and removes the partial file when it fails. */
export async function awaitOutputFile(
  outputPath: string,
  write: Promise<void>,
): Promise<void> {
  try {
    await awaitWrite(write);
  } catch (error) {
    await fileSystem.removePath(outputPath);
    throw error;
  }
}
