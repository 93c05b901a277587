import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const OUTPUT_DIRECTORY = join(__dirname, '../../../build/speech');

/** Synthesizes a reading of `text` with 400 ms of silence at each end, and returns the WAV file's path. */
export async function createSpeechFile(text: string): Promise<string> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const outputPath = join(OUTPUT_DIRECTORY, `${randomUUID()}.wav`);
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'writeSpeechFile.ts', outputPath, text],
    { cwd: __dirname },
  );
  return outputPath;
}
