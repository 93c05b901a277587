import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useItemWords } from '../../../hooks/useItemWords';
import { listExcerptWords } from '../../../services/comparison/analysis';
import type { ComparisonPair } from '../../../services/comparison/comparisonPair';
import { readsOtherText } from '../../../services/generation';
import type { Excerpt } from '../../../services/playback/programs';
import type { Exemplar } from '../../../types/records';
import { Banner } from '../../../ui/Banner';
import { TranscriptStatus } from '../words/TranscriptStatus';
import { useWordActions } from '../words/useWordActions';
import { IntonationPanel } from './IntonationPanel';

interface PairPanelProps {
  pair: ComparisonPair;
  exemplar: Exemplar;
  /** Undefined while loading, and null when there is none. */
  take: Excerpt | null | undefined;
  model: Excerpt | null | undefined;
}

/** The intonation of the pair, or what is missing for it. */
export function PairPanel({
  pair,
  exemplar,
  take,
  model,
}: PairPanelProps): ReactElement {
  const { openFocus } = useWordActions();
  const { status, value: exemplarWords } = useItemWords(exemplar);
  const words = exemplarWords?.words ?? [];
  const modelWords = model ? listExcerptWords(model, words) : [];
  const isLoading =
    status === 'loading' || exemplar.transcriptStatus === 'pending';
  const isPassage = pair.sentences.length > 0;

  function startFocusOnWord(modelWordIndex: number): void {
    const startIndex = words.indexOf(modelWords[modelWordIndex]);
    openFocus({
      source: exemplar,
      words,
      startIndex,
      endIndex: startIndex + 1,
    });
  }

  return (
    <>
      {take && model && (
        <IntonationPanel
          topicId={exemplar.topicId}
          tab="comparison"
          take={take}
          model={model}
          modelWords={isLoading ? null : modelWords}
          isPaceShown={isPassage}
          onLongPressWord={startFocusOnWord}
        />
      )}
      {readsOtherText(exemplar, pair.topic) && (
        <Banner
          icon={Info}
          message="This exemplar reads a different text. Its menu on the Exemplars tab can regenerate it."
        />
      )}
      {take === null && (
        <Banner
          icon={Mic}
          message={`No take of ${
            pair.sentenceIndex === null ? 'the whole text' : 'this sentence'
          } yet. Tap the red button to record it.`}
        />
      )}
      {model === null && words.length > 0 && (
        <Banner icon={Info} message="This sentence is not in the exemplar." />
      )}
      {status !== 'loading' && words.length === 0 && !(isLoading && model) && (
        <TranscriptStatus item={exemplar} hasTranscript={!!exemplarWords} />
      )}
    </>
  );
}
