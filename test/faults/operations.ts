import { deleteRecords, deleteTopics } from '../../src/services/deletion';
import {
  generateExemplar,
  regenerateExemplar,
} from '../../src/services/generation';
import { updateSettings } from '../../src/services/settings';
import { planBulkTrim, runBulkTrim } from '../../src/services/trim/bulkTrim';
import { trimWithUndo } from '../../src/services/trim/trimRecording';
import { MAX_KEYS_PER_CALL } from '../../src/storage/jsonValues';
import { createSpeechSamples } from '../fixtures/audio';
import {
  DAY_MS,
  editJson,
  exportArchive,
  restoreArchive,
} from '../support/backups';
import type { TestServices } from '../support/launchServices';
import { addTake } from '../support/seedLibrary';
import {
  focusOnWord,
  importTake,
  type VariedLibrary,
} from '../support/seedVariedLibrary';

/** Outlasts the Undo offer, so that the deletion of the original file is covered. */
const UNDO_WAIT_MS = 20 * 1000;

export interface Fixture extends VariedLibrary {
  archive: Uint8Array;
}

export interface Operation {
  name: string;
  /** Runs once, without faults. */
  prepare?(services: TestServices, fixture: Fixture): Promise<unknown>;
  run(services: TestServices, fixture: Fixture): Promise<unknown>;
  /** Set when the operation is meant to leave the records as they are. */
  isReadOnly?: boolean;
  /** Returns the runs whose outcome is also whole, such as a bulk trim of one file. */
  listAlternativeRuns?(
    fixture: Fixture,
  ): ((services: TestServices) => Promise<unknown>)[];
}

function recordTake(services: TestServices, { weatherId }: Fixture) {
  return addTake(services, weatherId, createSpeechSamples(600));
}

async function trimInBulk(services: TestServices, skippedIds: string[] = []) {
  const options = { signal: new AbortController().signal, onProgress() {} };
  const plan = await planBulkTrim(services, options);
  const entries = plan.entries.filter(
    ({ recording }) => !skippedIds.includes(recording.id),
  );
  return runBulkTrim(services, { ...plan, entries }, options);
}

async function deleteSomeRecords(services: TestServices, fixture: Fixture) {
  await deleteTopics(services, [fixture.coffeeId]);
  await deleteRecords(services, [fixture.attempt, fixture.exemplar]);
}

/** Adds so many topics that their keys do not fit in one transaction. */
function addEmptyTopics(archive: Uint8Array) {
  return editJson(archive, ({ topics }) => {
    for (let index = 0; index < MAX_KEYS_PER_CALL / 4; index++) {
      topics.push({ ...topics[0], id: String(index).padStart(36, '0') });
    }
  });
}

export const OPERATIONS: Operation[] = [
  {
    name: 'record',
    run: recordTake,
    listAlternativeRuns: fixture => [
      services => {
        // A take whose conversion fails is saved as a WAV.
        services.devices.trimmer.convertRange = () =>
          Promise.reject(new Error('Encoder failed'));
        return recordTake(services, fixture);
      },
    ],
  },
  {
    name: 'import',
    run: (services, { weatherId }) => importTake(services, weatherId),
  },
  {
    name: 'generate',
    run: (services, { weatherId }) =>
      generateExemplar(services, weatherId, {
        text: 'Warm',
        voiceId: null,
        rate: 1,
      }),
  },
  {
    name: 'regenerate',
    run: (services, { exemplar }) =>
      regenerateExemplar(services, exemplar, 'Cold'),
  },
  {
    name: 'trim',
    async run(services, { take }) {
      await trimWithUndo(services, take);
      await services.devices.timer.advanceTime(UNDO_WAIT_MS);
    },
  },
  {
    name: 'bulk trim',
    run: services => trimInBulk(services),
    listAlternativeRuns: ({ take, secondTake }) =>
      [take, secondTake].map(
        ({ id }) =>
          services =>
            trimInBulk(services, [id]),
      ),
  },
  {
    name: 'delete a topic',
    run: (services, { weatherId }) => deleteTopics(services, [weatherId]),
  },
  {
    name: 'delete takes and exemplars',
    run: (services, { take, attempt, exemplar }) =>
      deleteRecords(services, [take, attempt, exemplar]),
  },
  {
    name: 'Focus cut',
    run: (services, { take }) => focusOnWord(services, take, 2),
  },
  { name: 'export', isReadOnly: true, run: exportArchive },
  {
    name: 'automatic backup with rotation',
    isReadOnly: true,
    async prepare(services, { coffeeId }) {
      await updateSettings(services, { autoBackup: 'daily', keepBackups: 1 });
      await services.backup.runAutomaticBackup();
      await deleteTopics(services, [coffeeId]);
      services.devices.lifecycle.setState('background');
      await services.devices.timer.advanceTime(DAY_MS);
    },
    run: services => services.backup.runAutomaticBackup(),
  },
  {
    name: 'Replace',
    prepare: deleteSomeRecords,
    run: (services, { archive }) =>
      restoreArchive(services, archive, 'replace'),
  },
  {
    name: 'Merge',
    prepare: deleteSomeRecords,
    run: (services, { archive }) => restoreArchive(services, archive, 'merge'),
  },
  {
    name: 'Merge of more keys than one transaction holds',
    prepare: deleteSomeRecords,
    run: (services, { archive }) =>
      restoreArchive(services, addEmptyTopics(archive), 'merge'),
  },
];
