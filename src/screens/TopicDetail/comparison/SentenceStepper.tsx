import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../design/theme';
import { radii, spacing } from '../../../design/tokens';
import type { ComparisonPair } from '../../../services/comparison/comparisonPair';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { Pill } from '../../../ui/Pill';
import { useSelectionStore } from '../topicSelection';

export function SentenceStepper({
  pair: { sentences, sentenceIndex },
}: {
  pair: ComparisonPair;
}): ReactElement {
  const styles = useStyles();
  const selectionStore = useSelectionStore();
  const currentIndex = sentenceIndex ?? -1;

  function selectSentence(index: number | null): void {
    selectionStore.setState(({ comparison }) => ({
      comparison: { ...comparison, sentenceIndex: index },
    }));
  }

  return (
    <View style={styles.row}>
      <Pill
        label="Whole text"
        isSelected={sentenceIndex === null}
        onPress={() => selectSentence(null)}
      />
      <View style={styles.stepper}>
        <IconButton
          label="Previous sentence"
          icon={ChevronLeft}
          disabled={currentIndex <= 0}
          onPress={() => selectSentence(currentIndex - 1)}
          style={styles.button}
        />
        <AppText variant="label" isCentered style={styles.label}>
          {sentenceIndex === null
            ? `${sentences.length} sentences`
            : `Sentence ${sentenceIndex + 1} of ${sentences.length}`}
        </AppText>
        <IconButton
          label="Next sentence"
          icon={ChevronRight}
          disabled={currentIndex === sentences.length - 1}
          onPress={() => selectSentence(currentIndex + 1)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  button: { margin: -spacing.xs },
  label: { flex: 1 },
}));
