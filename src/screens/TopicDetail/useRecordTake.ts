import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import {
  findPairExcerpt,
  resolveComparisonPair,
} from '../../services/comparison/comparisonPair';
import type { Services } from '../../services/createServices';
import { requireTopicData } from '../../services/newItems';
import { createComparisonProgram } from '../../services/playback/programs';
import { loadItemWords } from '../../services/transcription/transcripts';
import { findById } from '../../storage/queries';
import type { TopicData } from '../../types/library';
import { getCaptureTarget } from './captureTarget';
import { createSegmentProgram } from './focus/segmentPrograms';
import {
  selectItem,
  useSelectionStore,
  type TopicSelection,
} from './topicSelection';

/** Plays the newest take against the exemplar, on the two tabs that compare. */
async function playAgainstExemplar(
  services: Services,
  topicId: string,
  { tab, comparison, segmentId, clipExemplarId }: TopicSelection,
): Promise<void> {
  const library = services.store.getLibrary();
  const topicData = requireTopicData(library, topicId);
  const segment = findById(topicData.segments, segmentId);
  if (tab === 'focus' && segment) {
    const program = createSegmentProgram(topicData, segment, clipExemplarId);
    if (program) {
      services.playback.play(program);
    }
  } else if (tab === 'comparison') {
    const pair = resolveComparisonPair(topicData, comparison);
    const { take, exemplar } = pair;
    const itemWords = exemplar && (await loadItemWords(services, exemplar));
    const model =
      exemplar && findPairExcerpt(pair, exemplar, itemWords?.words ?? []);
    if (take && model) {
      services.playback.play(
        createComparisonProgram(
          topicId,
          { audio: take },
          model,
          library.tabSettings.comparison,
        ),
      );
    }
  }
}

/** Returns a function that records for the current tab and then selects the new take. */
export function useRecordTake(topicData: TopicData): () => Promise<void> {
  const services = useServices();
  const navigation = useNavigation();
  const runAction = useAction();
  const selectionStore = useSelectionStore();

  return async () => {
    const startSelection = selectionStore.getState();
    const target = getCaptureTarget(topicData, startSelection);
    const { recordingId, reason } = await services.recording.recordTake(target);
    if (!recordingId) {
      return;
    }
    // What was paused for the capture is no longer what Play should start.
    services.playback.stop();
    if (!target.segmentId) {
      selectItem(selectionStore, 'recordings', recordingId);
      selectionStore.setState(({ comparison }) => ({
        comparison: {
          ...comparison,
          takeId: recordingId,
          sentenceIndex: target.sentenceIndex,
        },
      }));
    }
    const selection = selectionStore.getState();
    const hasMovedOn =
      !navigation.isFocused() || selection.tab !== startSelection.tab;
    if (hasMovedOn || reason !== 'stopped') {
      return;
    }
    if (selection.tab === 'comparison' || target.segmentId) {
      await runAction(
        playAgainstExemplar(services, target.topicId, selection),
        'Could not play the comparison',
      );
    } else if (selection.tab !== 'recordings') {
      services.notices.showInfo('Take saved in Recordings');
    }
  };
}
