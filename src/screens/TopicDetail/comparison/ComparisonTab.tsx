import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../design/tokens';
import { useLibrary } from '../../../hooks/useLibrary';
import { useServices } from '../../../hooks/useServices';
import { useStableValue } from '../../../hooks/useStableValue';
import { resolveComparisonPair } from '../../../services/comparison/comparisonPair';
import {
  createComparisonProgram,
  type Program,
} from '../../../services/playback/programs';
import { listTakes } from '../../../storage/queries';
import type { TopicData } from '../../../types/library';
import { EmptyState } from '../../../ui/EmptyState';
import { TabLayout } from '../dock/TabLayout';
import { QuickExemplarButton } from '../exemplars/QuickExemplarButton';
import { useSelection } from '../topicSelection';
import { ComparisonOptions } from './ComparisonOptions';
import { HandsFreeButton } from './HandsFreeButton';
import { PairPanel } from './PairPanel';
import { PairPickers } from './PairPickers';
import { SentenceStepper } from './SentenceStepper';
import { usePairExcerpt } from './usePairExcerpt';

/** Swaps in `program` when a picker or the mode changes under a comparison that is loaded. */
function useProgramSwap(program: Program | null, isReady: boolean): void {
  const { playback } = useServices();
  useEffect(() => {
    const { program: loaded, isPlaying } = playback.state.getState();
    const isOutdated =
      loaded?.tab === 'comparison' &&
      !loaded.overrides &&
      JSON.stringify(loaded) !== JSON.stringify(program);
    if (!isReady || !isOutdated) {
      return;
    }
    if (isPlaying && program) {
      playback.play(program);
    } else {
      playback.stop();
    }
  }, [playback, program, isReady]);
}

export function ComparisonTab({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const { topic } = topicData;
  const settings = useLibrary(({ tabSettings }) => tabSettings.comparison);
  const choice = useSelection(({ comparison }) => comparison);
  const pair = resolveComparisonPair(topicData, choice);
  const { exemplar } = pair;
  const take = usePairExcerpt(pair, pair.take);
  const model = usePairExcerpt(pair, exemplar);
  const program = useStableValue(
    take && model
      ? createComparisonProgram(topic.id, take, model, settings)
      : null,
  );
  useProgramSwap(program, take !== undefined && model !== undefined);

  const handsFreeButton = <HandsFreeButton pair={pair} model={model} />;
  return (
    <TabLayout tab="comparison" topicData={topicData} program={program}>
      <ScrollView contentContainerStyle={styles.content}>
        {exemplar && pair.sentences.length > 0 && (
          <SentenceStepper pair={pair} />
        )}
        {exemplar && listTakes(topicData).length > 0 ? (
          <>
            <PairPickers topicData={topicData} pair={pair} />
            <PairPanel
              pair={pair}
              exemplar={exemplar}
              take={take}
              model={model}
            />
            <ComparisonOptions trailing={handsFreeButton} />
          </>
        ) : (
          <View style={styles.empty}>
            <EmptyState
              icon={ArrowRightLeft}
              title="Add a recording and an exemplar to compare."
              message={
                exemplar && 'Tap the red button, and hear both when you stop.'
              }
            >
              {exemplar ? (
                handsFreeButton
              ) : (
                <QuickExemplarButton topic={topic} />
              )}
            </EmptyState>
          </View>
        )}
      </ScrollView>
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  empty: { flexGrow: 1, marginHorizontal: -spacing.page },
});
