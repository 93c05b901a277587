import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsRecorderBusy } from '../../../hooks/useRecording';
import type { ComparisonPair } from '../../../services/comparison/comparisonPair';
import type { Excerpt } from '../../../services/playback/programs';
import { formatIpa } from '../../../text/labels';
import { Button } from '../../../ui/Button';
import { useSelectionStore, useTabNavigation } from '../topicSelection';

interface HandsFreeButtonProps {
  pair: ComparisonPair;
  model: Excerpt | null | undefined;
}

export function HandsFreeButton({
  pair: { topic, sentences, sentenceIndex },
  model,
}: HandsFreeButtonProps): ReactElement {
  const navigation = useTabNavigation();
  const selectionStore = useSelectionStore();
  const isRecorderBusy = useIsRecorderBusy();
  const isWholeText = sentenceIndex === null;

  function startHandsFree(excerpt: Excerpt): void {
    // Afterwards the pickers fall back to their default, which is the best or latest round.
    selectionStore.setState(({ comparison }) => ({
      comparison: { exemplarId: comparison.exemplarId, sentenceIndex },
    }));
    navigation.navigate('HandsFree', {
      text: isWholeText ? topic.text : sentences[sentenceIndex],
      ipa: isWholeText && topic.ipa ? formatIpa(topic.ipa) : undefined,
      exercise: {
        tab: 'comparison',
        model: excerpt,
        target: { topicId: topic.id, segmentId: null, sentenceIndex },
      },
    });
  }

  return (
    <Button
      label="Hands-free"
      icon={Headphones}
      size="small"
      disabled={!model || isRecorderBusy}
      onPress={() => model && startHandsFree(model)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
