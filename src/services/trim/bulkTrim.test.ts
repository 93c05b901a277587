import {
  concatenateSamples,
  createSilence,
  createSpeechSamples,
} from '../../../test/fixtures/audio';
import {
  launchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import {
  addExemplar,
  addTake,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import type { Recording } from '../../types/records';
import { deleteRecords } from '../deletion';
import { planBulkTrim, runBulkTrim, type BulkOptions } from './bulkTrim';

const PADDED_SPEECH = concatenateSamples(
  createSilence(2000),
  createSpeechSamples(1000),
);

let services: TestServices;
let topicId: string;
/** In the order in which they are processed. */
let takes: Recording[];

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
  for (let index = 0; index < 3; index++) {
    await addTake(services, topicId, PADDED_SPEECH);
  }
  takes = getTopicData(services, topicId).recordings;
});

function createOptions(abortAtCount = Infinity): BulkOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: jest.fn(({ processedCount }) => {
      if (processedCount === abortAtCount) {
        controller.abort();
      }
    }),
  };
}

function createPlan(options = createOptions()) {
  return planBulkTrim(services, options);
}

function listDurationsMs() {
  return getTopicData(services, topicId).recordings.map(
    ({ durationMs }) => durationMs,
  );
}

function corruptFile({ filePath }: Recording) {
  const path = services.store.resolvePath(filePath);
  return services.devices.fileSystem.writeBytes(path, new Uint8Array(100));
}

test('the plan totals the silence of recordings only, and changes nothing', async () => {
  await addExemplar(services, topicId);
  await addTake(services, topicId, createSpeechSamples(1000));
  const library = services.store.getLibrary();

  const plan = await createPlan();

  expect(plan).toMatchObject({ totalCount: 4, silenceMs: 3 * 1900 });
  expect(plan.entries).toHaveLength(3);
  expect(services.store.getLibrary()).toBe(library);
});

test('the run removes what the plan found, and reports the bytes that it freed', async () => {
  const { fileSystem } = services.devices;
  const usedBytes = fileSystem.getUsedBytes();
  const plan = await createPlan();

  const result = await runBulkTrim(services, plan, createOptions());

  expect(listDurationsMs()).toEqual([1100, 1100, 1100]);
  expect(result).toMatchObject({
    status: 'completed',
    trimmedCount: 3,
    silenceMs: plan.silenceMs,
    freedBytes: usedBytes - fileSystem.getUsedBytes(),
  });
});

test('a cancelled plan holds the recordings that were measured', async () => {
  const plan = await createPlan(createOptions(2));
  expect(plan).toMatchObject({ status: 'cancelled', processedCount: 2 });
  expect(plan.entries).toHaveLength(2);
});

test('cancelling stops the measurement within a long file', async () => {
  await addTake(services, topicId, createSpeechSamples(35000));
  const controller = new AbortController();
  const decodeRange = jest
    .spyOn(services.devices.decoder, 'decodeRange')
    .mockImplementation(async () => {
      controller.abort();
      return createSilence(100);
    });

  const plan = await createPlan({
    ...createOptions(),
    signal: controller.signal,
  });

  expect(decodeRange).toHaveBeenCalledTimes(1);
  expect(plan).toMatchObject({ status: 'cancelled', failedCount: 0 });
});

test('files that were done before a cancellation stay trimmed', async () => {
  const plan = await createPlan();
  const result = await runBulkTrim(services, plan, createOptions(1));
  expect(result).toMatchObject({ status: 'cancelled', trimmedCount: 1 });
  expect(listDurationsMs()).toEqual([1100, 3000, 3000]);
});

test('a later plan does not decode the recordings that were trimmed', async () => {
  await runBulkTrim(services, await createPlan(), createOptions(2));
  const decodeRange = jest.spyOn(services.devices.decoder, 'decodeRange');
  expect((await createPlan()).entries).toHaveLength(1);
  expect(decodeRange).toHaveBeenCalledTimes(1);
});

test('the plan skips and counts an unreadable file', async () => {
  await corruptFile(takes[0]);
  expect(await createPlan()).toMatchObject({
    status: 'completed',
    failedCount: 1,
    silenceMs: 2 * 1900,
  });
});

test('the run goes on after a file that cannot be converted', async () => {
  const plan = await createPlan();
  await corruptFile(takes[0]);
  const result = await runBulkTrim(services, plan, createOptions());
  expect(result).toMatchObject({ failedCount: 1, trimmedCount: 2 });
  expect(listDurationsMs()).toEqual([3000, 1100, 1100]);
});

test('a take that was deleted after the plan is not a failure', async () => {
  const plan = await createPlan();
  await deleteRecords(services, [takes[1]]);
  expect(await runBulkTrim(services, plan, createOptions())).toMatchObject({
    failedCount: 0,
    trimmedCount: 2,
  });
});

test('a full disk stops the run and leaves the files intact', async () => {
  const plan = await createPlan();
  const { fileSystem } = services.devices;
  fileSystem.capacityBytes = fileSystem.getUsedBytes();
  const result = await runBulkTrim(services, plan, createOptions());
  expect(result).toMatchObject({ status: 'disk_full', failedCount: 0 });
  expect(getTopicData(services, topicId).recordings).toBe(takes);
});

test('the screen stays awake until the run ends', async () => {
  const { keepAwake } = services.devices;
  const plan = await createPlan();
  const run = runBulkTrim(services, plan, createOptions(1));
  expect(keepAwake.isEnabled).toBe(true);
  await run;
  expect(keepAwake.isEnabled).toBe(false);
});
