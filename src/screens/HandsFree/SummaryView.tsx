import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AudioRow } from '../../components/AudioRow';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { deleteRecords } from '../../services/deletion';
import type { Exercise } from '../../services/handsFree/handsFreeSession';
import { toggleItemStar } from '../../services/items';
import {
  createSingleProgram,
  type Excerpt,
} from '../../services/playback/programs';
import { formatCount } from '../../text/labels';
import type { Recording } from '../../types/records';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollPage } from '../../ui/ScrollPage';
import { StarButton } from '../../ui/StarButton';
import { useDialogs } from '../../ui/useDialogs';

interface SummaryViewProps {
  exercise: Exercise;
  takes: Recording[];
  onDone(): void;
}

export function SummaryView({
  exercise: { target, tab, model },
  takes,
  onDone,
}: SummaryViewProps): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { askConfirmation } = useDialogs();
  const { bottom } = useSafeAreaInsets();
  const unstarredTakes = takes.filter(({ starred }) => !starred);

  function playExcerpt(excerpt: Excerpt): void {
    services.playback.play({
      ...createSingleProgram(target.topicId, tab, excerpt),
      overrides: { loop: false },
    });
  }

  async function discardUnstarred(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Discard ${formatCount(unstarredTakes.length, 'round')}?`,
      message: 'Starred rounds are kept.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        deleteRecords(services, unstarredTakes),
        'Could not discard the rounds',
      );
    }
  }

  return (
    <>
      <ScrollPage>
        <AppText variant="title">
          {formatCount(takes.length, 'round')} saved
        </AppText>
        <AppText color="secondaryText">Listen back and star the best.</AppText>
        <RowGroup>
          <AudioRow
            name="Exemplar"
            {...model}
            tab={tab}
            color="exemplar"
            onPlay={() => playExcerpt(model)}
          />
          {takes.map(take => (
            <AudioRow
              key={take.id}
              name={take.name}
              audio={take}
              tab={tab}
              color="recording"
              onPlay={() => playExcerpt({ audio: take })}
              trailing={
                <StarButton
                  name={take.name}
                  isStarred={take.starred}
                  onPress={() => runAction(toggleItemStar(services, take))}
                />
              }
            />
          ))}
        </RowGroup>
      </ScrollPage>
      <View style={[styles.buttons, { paddingBottom: bottom + spacing.md }]}>
        {unstarredTakes.length > 0 && (
          <Button
            label="Discard unstarred rounds"
            variant="secondary"
            isCompact
            onPress={discardUnstarred}
          />
        )}
        <Button label="Done" isCompact onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
});
