import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MicrophoneBanner } from '../../components/MicrophoneBanner';
import { COMPACT_FONT_SCALE, spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type {
  Exercise,
  HandsFreeSession,
} from '../../services/handsFree/handsFreeSession';
import { toggleItemStar } from '../../services/items';
import type { Recording } from '../../types/records';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useLayoutRoom } from '../../ui/useLayoutRoom';
import { PhaseDisc } from './PhaseDisc';
import { PhaseSteps } from './PhaseSteps';

/** A longer text is set smaller, beside a smaller disc. */
const MAX_DISPLAY_SIZED_LENGTH = 60;

const PHASE_CAPTIONS = {
  listen: ['Listen', 'Say it back after the beep'],
  cue: ['Get ready', 'Say it back after the beep'],
  speak: ['Your turn', 'Recording stops when you finish speaking'],
  compare: ['Compare', 'Your take, and then the exemplar'],
};

const PAUSE_MESSAGES = {
  user: 'Resume when you are ready',
  silence: 'No speech was heard in two rounds',
  interrupted: 'The practice was interrupted',
  denied: 'The microphone is turned off',
};

interface RoundViewProps {
  session: HandsFreeSession;
  exercise: Exercise;
  text: string;
  ipa: string | undefined;
  lastTake: Recording | undefined;
}

export function RoundView({
  session,
  exercise,
  text,
  ipa,
  lastTake,
}: RoundViewProps): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { bottom } = useSafeAreaInsets();
  const { phase, pauseReason } = useStore(session.state);
  const { isTextLarge } = useLayoutRoom();
  const isLong = isTextLarge || text.length > MAX_DISPLAY_SIZED_LENGTH;
  const [title, message] = pauseReason
    ? ['Paused', PAUSE_MESSAGES[pauseReason]]
    : PHASE_CAPTIONS[phase];

  return (
    <View style={[styles.page, { paddingBottom: bottom + spacing.md }]}>
      <ScrollView contentContainerStyle={styles.text}>
        <AppText variant={isLong ? 'passage' : 'display'} isCentered={!isLong}>
          {text}
        </AppText>
        {!!ipa && (
          <AppText variant="ipa" color="secondaryText" isCentered={!isLong}>
            {ipa}
          </AppText>
        )}
      </ScrollView>
      {pauseReason === 'denied' ? (
        <MicrophoneBanner />
      ) : (
        <PhaseDisc
          phase={pauseReason ? null : phase}
          exercise={exercise}
          lastTake={lastTake}
          isCompact={isLong}
        />
      )}
      <View style={styles.caption}>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isCentered
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isCentered
        >
          {message}
        </AppText>
      </View>
      <PhaseSteps phase={pauseReason ? null : phase} />
      <View style={styles.buttons}>
        <Button
          label={lastTake?.starred ? 'Starred' : 'Star last take'}
          icon={Star}
          iconColor={lastTake?.starred ? 'star' : undefined}
          variant="secondary"
          disabled={!lastTake}
          onPress={() =>
            lastTake && runAction(toggleItemStar(services, lastTake))
          }
          isCompact
          style={styles.starButton}
        />
        <Button
          label={pauseReason ? 'Resume' : 'Pause'}
          icon={pauseReason ? Play : Pause}
          onPress={pauseReason ? session.startRounds : session.pauseRounds}
          isCompact
          style={styles.pauseButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.page },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  caption: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: 10, marginTop: '6%' },
  starButton: { flex: 4, paddingHorizontal: spacing.sm },
  pauseButton: { flex: 3, paddingHorizontal: spacing.sm },
});
