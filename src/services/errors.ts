export const DISK_FULL_MESSAGE = 'Your phone’s storage is full';

/** How POSIX, SQLite and Foundation (Cocoa error 640) report a full disk. */
const DISK_FULL_PATTERN =
  /ENOSPC|no space left|enough space|SQLITE_FULL|disk is full|cocoaErrorDomain\D*640/i;

/** An error whose message is written for the user. */
export class UserError extends Error {}

export function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    DISK_FULL_PATTERN.test(
      `${'code' in error ? error.code : ''} ${error.message}`,
    )
  );
}

/** Returns the text to show for `error`; `fallbackMessage` names what failed when the cause is technical. */
export function describeError(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserError) {
    return error.message;
  }
  return isDiskFullError(error)
    ? `${DISK_FULL_MESSAGE}. Free some space and try again.`
    : fallbackMessage;
}
