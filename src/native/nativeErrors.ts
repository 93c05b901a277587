import { getFSInfo } from '@dr.pogodin/react-native-fs';

/** Writes start to fail before the reported free space reaches 0. */
const MIN_FREE_BYTES = 16 * 1024 * 1024;

/** NSFileWriteOutOfSpaceError. iOS deletes the partial copy, which frees the space again. */
const IOS_OUT_OF_SPACE_CODE = 'NSCocoaErrorDomain:640';

/** A native rejection is not always an instance of Error on iOS. */
function readErrorField(error: unknown, field: 'code' | 'message'): string {
  return String((error as Record<string, unknown> | null)?.[field] ?? '');
}

export function getErrorCode(error: unknown): string {
  return readErrorField(error, 'code');
}

export function getErrorMessage(error: unknown): string {
  return readErrorField(error, 'message');
}

async function isDiskFull(): Promise<boolean> {
  const info = await getFSInfo().catch(() => null);
  return info !== null && info.freeSpace < MIN_FREE_BYTES;
}

/**
 * Gives a write error caused by a full disk an ENOSPC message. The libraries
 * report that cause as ENOENT, as a codec failure or in the phone's language.
 */
export async function createWriteError(error: unknown): Promise<Error> {
  const message = getErrorMessage(error);
  if (getErrorCode(error) === IOS_OUT_OF_SPACE_CODE || (await isDiskFull())) {
    return new Error(`ENOSPC: No space left on device (${message})`);
  }
  return error instanceof Error ? error : new Error(message);
}

export async function awaitWrite(write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    throw await createWriteError(error);
  }
}
