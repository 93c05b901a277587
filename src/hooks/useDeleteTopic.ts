import { deleteTopics } from '../services/deletion';
import { formatCountList } from '../text/labels';
import type { TopicData } from '../types/library';
import { useDialogs } from '../ui/useDialogs';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns a function that asks for confirmation and then deletes the topic. */
export function useDeleteTopic(): (topicData: TopicData) => Promise<void> {
  const services = useServices();
  const runAction = useAction();
  const { askConfirmation } = useDialogs();
  return async ({ topic, recordings, exemplars, segments }) => {
    const contents = formatCountList({
      recording: recordings.length,
      exemplar: exemplars.length,
      segment: segments.length,
    });
    const isConfirmed = await askConfirmation({
      title: `Delete “${topic.title}”?`,
      message: contents ? `This also deletes its ${contents}.` : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        deleteTopics(services, [topic.id]),
        'Could not delete the topic',
      );
    }
  };
}
