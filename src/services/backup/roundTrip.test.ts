import fc from 'fast-check';
import {
  createLibraryArbitrary,
  storeLibrary,
} from '../../../test/fixtures/libraryArbitrary';
import { exportArchive, restoreArchive } from '../../../test/support/backups';
import {
  launchServices,
  relaunchServices,
} from '../../../test/support/launchServices';
import { readContents } from '../../../test/support/readContents';
import { deleteRecords, deleteTopics } from '../deletion';
import { listRecordIds } from './mergeLibraries';

const PARAMETERS = { seed: 20260415, numRuns: 60 };

test('export then Replace returns an equal library', () =>
  fc.assert(
    fc.asyncProperty(
      createLibraryArbitrary('a'),
      createLibraryArbitrary('b'),
      async (exported, replaced) => {
        const source = await storeLibrary(await launchServices(), exported);
        const target = await storeLibrary(await launchServices(), replaced);

        await restoreArchive(target, await exportArchive(source), 'replace');

        const restored = await relaunchServices(target);
        expect(restored.store.getLibrary()).toEqual(exported.library);
        expect(await readContents(restored)).toEqual(
          await readContents(source),
        );
      },
    ),
    PARAMETERS,
  ));

test('merging the same backup twice changes nothing the second time', () =>
  fc.assert(
    fc.asyncProperty(
      createLibraryArbitrary('a'),
      createLibraryArbitrary('b'),
      fc.infiniteStream(fc.boolean()),
      async (exported, local, isDeletedStream) => {
        const archive = await exportArchive(
          await storeLibrary(await launchServices(), exported),
        );
        // The library has records of its own, and a random part of the backup.
        const services = await storeLibrary(await launchServices(), local);
        await restoreArchive(services, archive, 'merge');
        const isDeleted = () => isDeletedStream.next().value;
        for (const { topic, recordings, exemplars, segments } of exported
          .library.topics) {
          await deleteRecords(
            services,
            [...recordings, ...exemplars, ...segments].filter(isDeleted),
          );
          await deleteTopics(services, isDeleted() ? [topic.id] : []);
        }

        await restoreArchive(services, archive, 'merge');
        const merged = await relaunchServices(services);
        const library = merged.store.getLibrary();
        const contents = await readContents(merged);
        await restoreArchive(merged, archive, 'merge');

        expect(listRecordIds(library).sort()).toEqual(
          [exported, local].flatMap(side => listRecordIds(side.library)).sort(),
        );
        expect(merged.store.getLibrary()).toBe(library);
        expect(await readContents(merged)).toEqual(contents);
      },
    ),
    PARAMETERS,
  ));
