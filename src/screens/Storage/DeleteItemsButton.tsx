import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { deleteRecords } from '../../services/deletion';
import { summarizeDeletion } from '../../services/storageUsage';
import { formatCount, formatCounts } from '../../text/labels';
import type { TopicData } from '../../types/library';
import { DeleteButton } from './DeleteButton';
import { describeContents } from './storageEntries';

interface DeleteItemsButtonProps {
  topicData: TopicData;
  selectedIds: ReadonlySet<string>;
}

export function DeleteItemsButton({
  topicData,
  selectedIds,
}: DeleteItemsButtonProps): ReactElement | null {
  const services = useServices();
  const summary = summarizeDeletion(topicData, selectedIds);
  const countsByNoun = {
    take: summary.takeCount,
    exemplar: summary.exemplarCount,
    segment: summary.segmentCount,
    attempt: summary.attemptCount,
  };
  const labels = formatCounts(countsByNoun);
  if (labels.length === 0) {
    return null;
  }
  const isMixed = labels.length > 1;
  const itemCount = Object.values(countsByNoun).reduce(
    (sum, count) => sum + count,
  );
  const { starredCount, clipCount } = summary;
  const topicId = topicData.topic.id;

  return (
    <DeleteButton
      countLabel={isMixed ? formatCount(itemCount, 'item') : labels[0]}
      freedBytes={summary.freedBytes}
      notes={[
        isMixed ? describeContents(countsByNoun) : null,
        starredCount > 0
          ? `You starred ${formatCount(
              starredCount,
              'item',
            )} in this selection.`
          : null,
        clipCount > 0
          ? `Your Focus segments will lose ${formatCount(clipCount, 'clip')}.`
          : null,
      ]}
      onDelete={() =>
        deleteRecords(
          services,
          [...selectedIds].map(id => ({ topicId, id })),
        )
      }
    />
  );
}
