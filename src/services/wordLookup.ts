import { createVideoSearchUrl } from '../text/videoSearch';
import type { ServiceContext } from './context';
import { UserError } from './errors';

const NO_CONNECTION_MESSAGE = 'No connection';

export async function openDictionary(
  { devices: { dictionary, network } }: ServiceContext,
  term: string,
): Promise<void> {
  const canDefine =
    (await network.isConnected()) || (await dictionary.canDefineOffline(term));
  if (!canDefine) {
    throw new UserError(NO_CONNECTION_MESSAGE);
  }
  if ((await dictionary.openDefinition(term)) === 'unavailable') {
    throw new UserError('No dictionary app is installed on this phone');
  }
}

/** Returns the page to open. Rejects when offline, so that no request is made. */
export async function prepareVideoSearch(
  { devices }: ServiceContext,
  phrase: string,
): Promise<string> {
  const url = createVideoSearchUrl(phrase);
  if (!url) {
    throw new UserError('Select a word to search for');
  }
  if (!(await devices.network.isConnected())) {
    throw new UserError(NO_CONNECTION_MESSAGE);
  }
  return url;
}
