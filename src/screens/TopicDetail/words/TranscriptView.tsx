import type { ReactElement } from 'react';
import { useItemWords } from '../../../hooks/useItemWords';
import type { AudioItem } from '../../../types/library';
import { AppText } from '../../../ui/AppText';
import { TranscriptStatus } from './TranscriptStatus';
import { WordChips } from './WordChips';

/** The word chips of an expanded take or exemplar, or the reason why there are none. */
export function TranscriptView({
  item,
}: {
  item: AudioItem;
}): ReactElement | null {
  const { status, value: itemWords } = useItemWords(item);
  if (item.transcriptStatus === 'done' && status === 'loading') {
    return null;
  }
  if (item.transcriptStatus !== 'done' || !itemWords?.words.length) {
    return <TranscriptStatus item={item} hasTranscript={!!itemWords} />;
  }
  return (
    <>
      <WordChips item={item} words={itemWords.words} />
      {itemWords.isEstimated && (
        <AppText variant="small" color="secondaryText">
          Word timings are estimated
        </AppText>
      )}
    </>
  );
}
