import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LevelMeter } from '../../components/LevelMeter';
import { Waveform } from '../../components/Waveform';
import { useColors } from '../../design/theme';
import { radii } from '../../design/tokens';
import { usePlayback } from '../../hooks/usePlayback';
import type {
  Exercise,
  HandsFreeState,
} from '../../services/handsFree/handsFreeSession';
import type { Recording } from '../../types/records';
import { Icon } from '../../ui/Icon';

/** The diameter as a share of the window's height. */
const DIAMETER_FRACTIONS = { regular: 0.29, compact: 0.17 };

interface PhaseDiscProps {
  /** Null while paused. */
  phase: HandsFreeState['phase'] | null;
  exercise: Exercise;
  lastTake: Recording | undefined;
  isCompact: boolean;
}

/** Shows whose voice is on: yellow for the exemplar, blue for the learner. */
export function PhaseDisc({
  phase,
  exercise: { model, tab },
  lastTake,
  isCompact,
}: PhaseDiscProps): ReactElement {
  const colors = useColors();
  const diameter =
    useWindowDimensions().height *
    DIAMETER_FRACTIONS[isCompact ? 'compact' : 'regular'];
  const isFirstStep = usePlayback(tab, ({ stepIndex }) => stepIndex === 0);
  const isCapturing = phase === 'cue' || phase === 'speak';
  const playingTake = phase === 'compare' && isFirstStep && lastTake;
  const speaker = isCapturing || playingTake ? 'recording' : 'exemplar';
  const backgroundColor = phase ? colors[`${speaker}Tint`] : colors.card;
  const height = diameter * 0.32;

  function renderContent(): ReactElement {
    if (isCapturing) {
      return <LevelMeter color="recording" height={height} />;
    }
    const excerpt = playingTake ? { audio: playingTake } : model;
    return <Waveform {...excerpt} tab={tab} color={speaker} height={height} />;
  }

  return (
    <View aria-hidden style={[styles.frame, { width: diameter }]}>
      <View style={[styles.halo, { backgroundColor }]} />
      <View style={[styles.disc, { backgroundColor }]}>
        {phase ? (
          <View style={styles.content}>{renderContent()}</View>
        ) : (
          <Icon glyph={Pause} size={height} color="muted" isFilled />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
  },
  halo: {
    position: 'absolute',
    inset: 0,
    opacity: 0.35,
    borderRadius: radii.round,
  },
  disc: {
    width: '87%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  content: { width: '66%' },
});
