import type { ReactElement } from 'react';
import type { WordIntonation } from '../../../audio/intonation';
import { getWordsPerMinute } from '../../../services/comparison/analysis';
import { AppText } from '../../../ui/AppText';

export function PaceRow({ words }: { words: WordIntonation[] }): ReactElement {
  const takePace = getWordsPerMinute(words.map(word => word.takeRange));
  const exemplarPace = getWordsPerMinute(words.map(word => word.exemplarRange));
  return (
    <AppText variant="caption" color="secondaryText">
      Words per minute:{' '}
      <AppText variant="label" color="recordingText">
        you {takePace}
      </AppText>
      {' · '}
      <AppText variant="label" color="exemplarText">
        exemplar {exemplarPace}
      </AppText>
    </AppText>
  );
}
