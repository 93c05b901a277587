import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import {
  createFakeDevices,
  restartDevices,
  type FakeDevices,
} from '../../../test/fakes/createFakeDevices';
import { launchServices } from '../../../test/support/launchServices';
import { press, renderApp } from '../../../test/support/renderApp';

async function openSettings(devices = createFakeDevices()) {
  await renderApp(devices);
  await press('Menu');
  await press('Settings');
  await screen.findByText('Version');
  return devices;
}

async function readStoredSettings(devices: FakeDevices) {
  screen.unmount();
  const { store } = await launchServices(restartDevices(devices));
  return store.getLibrary().settings;
}

describe('SettingsScreen', () => {
  test('stores each setting', async () => {
    const devices = await openSettings();

    await press('wav', 'radio');
    await press('Decrease silence threshold');
    await press('Auto-transcribe on save', 'switch');
    await press('Estimate word timings', 'switch');
    await press('Default voice, Samantha');
    await press(/^Daniel/, 'radio');

    expect(await readStoredSettings(devices)).toMatchObject({
      recordFormat: 'wav',
      silenceThresholdDb: -50,
      autoTranscribe: false,
      estimateTimings: true,
      defaultVoiceId: 'voice-daniel',
    });
  });

  test('keeps the previous value and reports a failed write', async () => {
    const devices = await openSettings();
    jest
      .spyOn(devices.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('I/O error'));

    await press('wav', 'radio');

    expect(
      await screen.findByText('Could not save the change'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'm4a' })).toBeChecked();
  });

  test('explains how to get a voice when none is installed', async () => {
    const devices = createFakeDevices();
    devices.tts.voices = [];
    await openSettings(devices);

    await press('Default voice, None installed');

    expect(
      await screen.findByText('Install an English voice in system settings'),
    ).toBeOnTheScreen();
  });

  test('shows the version of package.json', async () => {
    await openSettings();

    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  test('leads to the LGPL text of FFmpeg', async () => {
    await openSettings();

    await press('Licenses');
    await press(/^FFmpeg/);

    expect(
      await screen.findByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version 2.1/),
    ).toBeOnTheScreen();
  });
});
