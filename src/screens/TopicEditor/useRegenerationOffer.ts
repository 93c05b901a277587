import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import {
  listExemplarsReading,
  regenerateExemplar,
} from '../../services/generation';
import { requireTopicData } from '../../services/newItems';
import { formatCount } from '../../text/labels';
import type { Exemplar } from '../../types/records';
import { useDialogs } from '../../ui/useDialogs';

/** Returns a function that offers to regenerate the exemplars that still read `previousText`. */
export function useRegenerationOffer(): (
  topicId: string,
  previousText: string,
) => Promise<void> {
  const services = useServices();
  const runAction = useAction();
  const { askConfirmation } = useDialogs();

  async function regenerateAll(
    exemplars: Exemplar[],
    text: string,
  ): Promise<void> {
    services.notices.showInfo('Regenerating…');
    for (const exemplar of exemplars) {
      await regenerateExemplar(services, exemplar, text);
    }
    services.notices.showInfo(
      `Regenerated ${formatCount(exemplars.length, 'exemplar')}`,
    );
  }

  return async (topicId, previousText) => {
    const topicData = requireTopicData(services.store.getLibrary(), topicId);
    const { text } = topicData.topic;
    const exemplars = listExemplarsReading(topicData, previousText);
    if (text === previousText || exemplars.length === 0) {
      return;
    }
    const isConfirmed = await askConfirmation({
      title: 'Regenerate with the new text?',
      message: `The old text is still in ${formatCount(
        exemplars.length,
        'generated exemplar',
      )}.`,
      confirmLabel: 'Regenerate',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await runAction(regenerateAll(exemplars, text), 'Could not regenerate');
    }
  };
}
