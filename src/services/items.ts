import * as v from 'valibot';
import {
  mergeChanged,
  moveElement,
  renumberRecords,
  updateById,
  updateItem,
  updateTopicData,
} from '../storage/updates';
import { NameSchema } from '../types/inputs';
import type { RecordReference } from '../types/library';
import type { ServiceContext } from './context';

export async function renameItem(
  { store }: ServiceContext,
  { topicId, id }: RecordReference,
  nameInput: string,
): Promise<void> {
  const name = v.parse(NameSchema, nameInput);
  await store.commit(library =>
    updateTopicData(library, topicId, topicData =>
      mergeChanged(topicData, {
        recordings: updateById(topicData.recordings, id, () => ({ name })),
        exemplars: updateById(topicData.exemplars, id, () => ({ label: name })),
      }),
    ),
  );
}

export function toggleItemStar(
  { store, devices }: ServiceContext,
  item: RecordReference,
): Promise<void> {
  return store.commit(library =>
    updateItem(library, item, ({ starred }) => ({
      starred: !starred,
      starredAt: starred ? null : devices.timer.getTime(),
    })),
  );
}

export function setItemTags(
  { store }: ServiceContext,
  item: RecordReference,
  tagIds: string[],
): Promise<void> {
  return store.commit(library => updateItem(library, item, () => ({ tagIds })));
}

function moveRecord<T extends { id: string; sortIndex: number }>(
  records: T[],
  id: string,
  targetId: string,
): T[] {
  const ids = records.map(record => record.id);
  const moved = moveElement(records, ids.indexOf(id), ids.indexOf(targetId));
  return moved === records ? records : renumberRecords(moved);
}

/** Moves a take or an exemplar to the position of `targetId` in the same list. */
export function moveItem(
  { store }: ServiceContext,
  { topicId, id }: RecordReference,
  targetId: string,
): Promise<void> {
  return store.commit(library =>
    updateTopicData(library, topicId, topicData =>
      mergeChanged(topicData, {
        recordings: moveRecord(topicData.recordings, id, targetId),
        exemplars: moveRecord(topicData.exemplars, id, targetId),
      }),
    ),
  );
}
