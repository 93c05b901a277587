import type { ReactElement } from 'react';
import type { WordIntonation } from '../../../audio/intonation';
import type { Observation } from '../../../audio/observation';
import { AppText } from '../../../ui/AppText';

interface ObservationTextProps {
  observation: Observation;
  words: WordIntonation[];
}

/** Returns the text before and after the word that the observation is about. */
function describeObservation(observation: Observation): [string, string] {
  switch (observation.kind) {
    case 'pitch_direction':
      return observation.takeDirection === 'rise'
        ? ['Your voice rises on ', '; the exemplar falls.']
        : ['Your voice falls on ', '; the exemplar rises.'];
    case 'longer_word':
      return ['You hold ', ' much longer than the exemplar.'];
    case 'extra_pause':
      return ['You pause before ', '; the exemplar keeps going.'];
    case 'pace':
      return [`You speak much ${observation.direction} than the exemplar.`, ''];
  }
}

export function ObservationText({
  observation,
  words,
}: ObservationTextProps): ReactElement {
  const [textBefore, textAfter] = describeObservation(observation);
  return (
    <AppText variant="caption">
      {textBefore}
      {'wordIndex' in observation && (
        <AppText variant="label" color="exemplarText">
          {words[observation.wordIndex].text}
        </AppText>
      )}
      {textAfter}
    </AppText>
  );
}
