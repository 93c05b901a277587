/** Why a file cannot be restored, in the user's words. */
export const REFUSALS = {
  notZip: 'This file is not a ZIP archive',
  truncated:
    'This ZIP is incomplete. It may have been cut off while it was copied or downloaded.',
  otherApp: 'This ZIP is not a Sayback backup',
  severalBackups:
    'This ZIP holds more than one backup. Zip each one by itself.',
  newerVersion: 'Backup made by a newer version',
  unsafePath: 'This backup has a path or id that points outside the library',
  tooManyEntries: 'The backup is over the limit of 250,000 files',
  tooLarge: 'The backup is over the limit of 32 GB',
  dataTooLarge: 'The backup is over the limit of 256 MB of records',
  unreadable:
    'This ZIP could not be unpacked. It is damaged or protected by a password.',
};

export function describeDamage(cause: string): string {
  return `This backup is damaged: ${cause}`;
}
