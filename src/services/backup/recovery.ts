import { EMPTY_LIBRARY } from '../../storage/defaults';
import { NewerSchemaError } from '../../storage/persistence';
import type { ServiceContext } from '../context';
import { DISK_FULL_MESSAGE, isDiskFullError } from '../errors';

interface LoadErrorText {
  title: string;
  message: string;
}

export function describeLoadError(error: unknown): LoadErrorText {
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Update Sayback',
      message:
        'Your library was saved by a newer version. Update the app to open it. Nothing has been deleted.',
    };
  }
  if (isDiskFullError(error)) {
    return {
      title: DISK_FULL_MESSAGE,
      message:
        'Sayback needs a little space to open your library. Free some, then try again. Nothing has been deleted.',
    };
  }
  return {
    title: 'Could not open your library',
    message:
      'The list of your topics and takes is damaged or could not be read. Nothing has been deleted, and your audio is still on this phone.',
  };
}

/** A second failure looks like the first, so it gets a notice. */
export async function retryLoading({
  store,
  notices,
}: ServiceContext): Promise<void> {
  await store.loadLibrary();
  if (store.state.getState().status === 'failed') {
    const message = 'Your library still cannot be opened';
    notices.showNotice({ kind: 'error', message });
  }
}

/** The store retains the keys and audio of the library that failed to load. */
export async function startEmptyLibrary({
  store,
}: ServiceContext): Promise<void> {
  const { status } = store.state.getState();
  if (status !== 'failed') {
    throw new Error(`Store status ("${status}") must be "failed"`);
  }
  await store.replaceLibrary({
    library: EMPTY_LIBRARY,
    transcripts: [],
    sourceDirectory: null,
  });
}
