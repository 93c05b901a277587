import type { Page } from 'playwright-core';

/** Returns the audio files that the preview holds in the library of `scenario`. */
export function readStoredFiles(
  page: Page,
  scenario: string,
): Promise<Uint8Array[]> {
  // This function runs in the page, so it avoids async syntax, for which Babel would add a helper.
  return page.evaluate(
    databaseName =>
      new Promise<Uint8Array[]>(resolve => {
        const request = indexedDB.open(databaseName);
        request.onsuccess = () => {
          const transaction = request.result.transaction('files');
          const keys = transaction.objectStore('files').getAllKeys();
          const values = transaction.objectStore('files').getAll();
          transaction.oncomplete = () =>
            resolve(
              values.result.filter(
                (value, index) =>
                  value && String(keys.result[index]).includes(',audio,'),
              ),
            );
        };
      }),
    `sayback/${scenario}/files`,
  );
}
