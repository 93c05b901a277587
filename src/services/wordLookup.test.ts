import {
  launchServices,
  type TestServices,
} from '../../test/support/launchServices';
import { openDictionary, prepareVideoSearch } from './wordLookup';

let services: TestServices;

beforeEach(async () => {
  services = await launchServices();
});

test('says so when the phone has no dictionary app', async () => {
  services.devices.dictionary.isInstalled = false;
  await expect(openDictionary(services, 'rather')).rejects.toThrow(
    'No dictionary app',
  );
});

describe('offline', () => {
  beforeEach(() => {
    services.devices.network.isOnline = false;
  });

  test('opens a definition that the system holds', async () => {
    await openDictionary(services, 'rather');
    expect(services.devices.dictionary.openedTerms).toEqual(['rather']);
  });

  test('refuses a definition that needs a download', async () => {
    services.devices.dictionary.hasOfflineDefinitions = false;
    await expect(openDictionary(services, 'rather')).rejects.toThrow(
      'No connection',
    );
  });

  test('refuses a video search', async () => {
    await expect(prepareVideoSearch(services, 'rather')).rejects.toThrow(
      'No connection',
    );
  });
});
