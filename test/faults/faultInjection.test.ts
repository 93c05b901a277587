import { isDeepStrictEqual } from 'node:util';
import { listBackups } from '../../src/services/backup/keptBackups';
import { getCapturesDirectory } from '../../src/services/recording/captureFile';
import { updateSettings } from '../../src/services/settings';
import { getLibrariesDirectory } from '../../src/storage/paths';
import { collectReferences } from '../../src/storage/references';
import { restartDevices, type FakeDevices } from '../fakes/createFakeDevices';
import { exportArchive, readSummary } from '../support/backups';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../support/launchServices';
import { readContents } from '../support/readContents';
import { launchVariedLibrary } from '../support/seedVariedLibrary';
import { interceptCalls } from './interceptCalls';
import { OPERATIONS, type Fixture } from './operations';

/** Half a second of 16-bit samples at 16 kHz. */
const MIN_TAKE_BYTES = 16000;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Returns the contents with each id replaced by its rank, since new ids are random. */
async function readState(services: TestServices): Promise<unknown> {
  expect(services.store.state.getState().status).toBe('ready');
  const ranks = new Map<string, number>();
  const contents = JSON.stringify(await readContents(services), (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(
          Object.keys(value)
            .sort()
            .map(key => [key, value[key]]),
        )
      : value,
  );
  return JSON.parse(
    contents.replace(UUID_PATTERN, id => {
      ranks.set(id, ranks.get(id) ?? ranks.size);
      return `id ${ranks.get(id)}`;
    }),
  );
}

/** True once the microphone has delivered a whole take, which no later fault may lose. */
function hasCapturedTake({ fileSystem }: FakeDevices) {
  return fileSystem
    .listFilePaths(getCapturesDirectory(fileSystem))
    .some(path => fileSystem.getFileBytes(path).length > MIN_TAKE_BYTES);
}

async function runToCompletion(
  services: TestServices,
  run: (services: TestServices) => Promise<unknown>,
) {
  await run(services);
  await services.devices.timer.advanceTime(0);
  return services;
}

/** Checks that no file is left over, and that each kept backup is whole. */
async function checkFiles(services: TestServices, minBackupCount: number) {
  const { fileSystem } = services.devices;
  const { filePaths } = collectReferences(services.store.getLibrary().topics);
  expect(
    fileSystem.listFilePaths(getLibrariesDirectory(fileSystem)),
  ).toHaveLength(filePaths.size);
  const backups = await listBackups(services);
  expect(backups.length).toBeGreaterThanOrEqual(minBackupCount);
  for (const { filePath } of backups) {
    const bytes = fileSystem.getFileBytes(filePath);
    expect((await readSummary(services, bytes)).missingAudioCount).toBe(0);
  }
}

describe.each(OPERATIONS)('$name', operation => {
  let initial: TestServices;
  let fixture: Fixture;
  let initialBackupCount: number;
  let stateBefore: unknown;
  let stateAfter: unknown;
  let validStates: unknown[];
  /** What a kill just before each call would leave on the phone. */
  const killPoints: { methodName: string; devices: FakeDevices }[] = [];
  const runOperation = (services: TestServices) =>
    operation.run(services, fixture);

  beforeAll(async () => {
    const { services, ...records } = await launchVariedLibrary();
    initial = services;
    // Transcription and automatic backups are operations of their own.
    await updateSettings(initial, { autoTranscribe: false, autoBackup: 'off' });
    const archive = await exportArchive(await relaunchServices(initial));
    fixture = { ...records, archive };
    await operation.prepare?.(initial, fixture);
    initialBackupCount = (await listBackups(initial)).length;
    stateBefore = await readState(initial);

    const complete = await relaunchServices(initial);
    const stopIntercepting = interceptCalls(complete.devices, (_, methodName) =>
      killPoints.push({
        methodName,
        devices: restartDevices(complete.devices),
      }),
    );
    await runToCompletion(complete, runOperation);
    stopIntercepting();
    stateAfter = await readState(complete);

    validStates = [stateBefore, stateAfter];
    for (const run of operation.listAlternativeRuns?.(fixture) ?? []) {
      const alternative = await runToCompletion(
        await relaunchServices(initial),
        run,
      );
      validStates.push(await readState(alternative));
    }
  });

  async function checkOutcome(services: TestServices, fault: string) {
    const state = await readState(services);
    expect(validStates.map(valid => ({ fault, state: valid }))).toContainEqual({
      fault,
      state,
    });
    return state;
  }

  test('has its effect when no call fails', () => {
    const distinctStates = new Set(
      validStates.map(state => JSON.stringify(state)),
    );
    expect(distinctStates.size).toBe(
      operation.isReadOnly ? 1 : validStates.length,
    );
    expect(killPoints.map(({ methodName }) => methodName)).toContain('setMany');
  });

  test('leaves the library wholly before or after when any one call fails', async () => {
    for (const [
      failingIndex,
      { methodName, devices },
    ] of killPoints.entries()) {
      const fault = `error in call ${failingIndex} (${methodName})`;
      const services = await relaunchServices(initial);
      let isInjected = false;
      const stopIntercepting = interceptCalls(services.devices, callIndex => {
        if (callIndex === failingIndex) {
          isInjected = true;
          throw new Error(`EIO: ${fault}`);
        }
      });
      const isRejected = await runOperation(services).then(
        () => false,
        () => true,
      );
      await services.devices.timer.advanceTime(0);
      stopIntercepting();
      expect(isInjected).toBe(true);

      const state = await checkOutcome(services, fault);
      if (isRejected) {
        expect({ fault, state }).toEqual({ fault, state: stateBefore });
      }
      const relaunched = await relaunchServices(services);
      // A take whose save failed is recovered at launch. Nothing else changes.
      const isRecovered =
        hasCapturedTake(devices) && isDeepStrictEqual(state, stateBefore);
      expect({ fault, state: await readState(relaunched) }).toEqual({
        fault,
        state: isRecovered ? stateAfter : state,
      });
      await checkFiles(relaunched, initialBackupCount);
    }
  });

  test('leaves the library wholly before or after when the app is killed at any call', async () => {
    for (const [index, { methodName, devices }] of killPoints.entries()) {
      const fault = `kill at call ${index} (${methodName})`;
      const relaunched = await launchServices(restartDevices(devices));
      const state = await checkOutcome(relaunched, fault);
      if (hasCapturedTake(devices)) {
        expect({ fault, state }).toEqual({ fault, state: stateAfter });
      }
      await checkFiles(relaunched, initialBackupCount);
    }
  });
});
