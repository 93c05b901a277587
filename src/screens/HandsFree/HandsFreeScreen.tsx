import { usePreventRemove } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { PaletteContext } from '../../design/theme';
import { useLibrary, useTopicData } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createHandsFreeSession } from '../../services/handsFree/handsFreeSession';
import { findById } from '../../storage/queries';
import { IconButton } from '../../ui/IconButton';
import { useOverlays } from '../../ui/overlays';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { HandsFreeOptionsSheet } from './HandsFreeOptionsSheet';
import { RoundView } from './RoundView';
import { SummaryView } from './SummaryView';

/** Always dark, since it stays lit through a long practice. */
export function HandsFreeScreen({
  navigation,
  route,
}: ScreenProps<'HandsFree'>): ReactElement {
  const { exercise, text, ipa } = route.params;
  const services = useServices();
  const { openOverlay } = useOverlays();
  const [session] = useState(() => createHandsFreeSession(services, exercise));
  const { status, roundNumber, recordingIds } = useStore(session.state);
  const roundCount = useLibrary(({ settings }) => settings.handsFreeRoundCount);
  const recordings = useTopicData(exercise.target.topicId)?.recordings ?? [];
  const takes = recordingIds.flatMap(id => findById(recordings, id) ?? []);
  const isFinished = status === 'finished';

  useEffect(() => {
    session.startRounds();
    return () => {
      session.finishRounds();
    };
  }, [session]);

  // Close, Android's back button and the iOS back swipe all lead to the summary first.
  usePreventRemove(!isFinished, session.finishRounds);

  const hasNothingToShow = isFinished && takes.length === 0;
  useEffect(() => {
    if (hasNothingToShow) {
      navigation.goBack();
    }
  }, [hasNothingToShow, navigation]);

  async function openOptions(): Promise<void> {
    session.pauseRounds();
    await openOverlay(<HandsFreeOptionsSheet />);
    if (status === 'running') {
      session.startRounds();
    }
  }

  return (
    <PaletteContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen>
        <ScreenHeader
          title={
            isFinished
              ? 'Your rounds'
              : `Round ${Math.min(roundNumber, roundCount)} of ${roundCount}`
          }
          exitKind="close"
          onExit={navigation.goBack}
          trailing={
            !isFinished && (
              <IconButton
                label="Hands-free options"
                icon={SlidersHorizontal}
                variant="round"
                onPress={openOptions}
              />
            )
          }
        />
        {isFinished ? (
          <SummaryView
            exercise={exercise}
            takes={takes}
            onDone={navigation.goBack}
          />
        ) : (
          <RoundView
            session={session}
            exercise={exercise}
            text={text}
            ipa={ipa}
            lastTake={takes.at(-1)}
          />
        )}
      </Screen>
    </PaletteContext>
  );
}
