import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '../../../design/colors';
import { createThemedStyles } from '../../../design/theme';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../design/tokens';
import { useAction } from '../../../hooks/useAction';
import { useLibrary } from '../../../hooks/useLibrary';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { START_POSITION } from '../../../services/playback/playbackState';
import type { Program } from '../../../services/playback/programs';
import { updateTabSettings } from '../../../services/settings';
import { formatCount } from '../../../text/labels';
import type { TabName } from '../../../types/library';
import { PLAYBACK_SPEEDS } from '../../../types/records';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Panel } from '../../../ui/Panel';
import { Touchable } from '../../../ui/Touchable';
import { useDialogs } from '../../../ui/useDialogs';
import { Scrubber } from './Scrubber';

interface PlayerBarProps {
  tab: TabName;
  /** What Play starts when the tab has nothing loaded. */
  program: Program | null;
}

function PlayerControls({
  tab,
  program: defaultProgram,
}: PlayerBarProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const { playback } = services;
  const runAction = useAction();
  const { showMenu } = useDialogs();
  const { speed, loop, seekStepMs } = useLibrary(
    library => library.tabSettings[tab],
  );
  const loadedProgram = usePlayback(tab, state => state.program);
  const isPlaying = usePlayback(tab, state => state.isPlaying);
  const program = loadedProgram ?? defaultProgram;

  function getPosition(): typeof START_POSITION {
    return loadedProgram ? playback.state.getState() : START_POSITION;
  }

  function seekTo(positionMs: number): void {
    if (program) {
      playback.seekTo(program, positionMs);
    }
  }

  function seekBy(offsetMs: number): void {
    seekTo(getPosition().positionMs + offsetMs);
  }

  function togglePlayback(): void {
    if (isPlaying) {
      playback.pause();
    } else if (program) {
      playback.play(program, getPosition());
    }
  }

  function openSpeedMenu(): void {
    showMenu({
      title: 'Playback speed',
      actions: PLAYBACK_SPEEDS.map(option => ({
        title: `${option}×`,
        isChecked: option === speed,
        onPress: () =>
          runAction(updateTabSettings(services, tab, { speed: option })),
      })),
    });
  }

  function renderSeekButton(seconds: number): ReactElement {
    const distance = Math.abs(seconds);
    const direction = seconds < 0 ? 'Back' : 'Forward';
    return (
      <Touchable
        label={`${direction} ${formatCount(distance, 'second')}`}
        disabled={!program}
        hitSlop={spacing.xs}
        onPress={() => seekBy(seconds * 1000)}
        style={styles.seekButton}
      >
        <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {`${seconds < 0 ? '−' : '+'}${distance}`}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <Scrubber
        tab={tab}
        program={program}
        onSeek={seekTo}
        onStep={direction => seekBy(direction * seekStepMs)}
      />
      <View style={styles.controls}>
        <Touchable
          label={`Speed, ${speed}×`}
          hitSlop={6}
          onPress={openSpeedMenu}
          style={styles.capsule}
        >
          <AppText variant="label" maxFontSizeMultiplier={1}>
            {`${speed}×`}
          </AppText>
        </Touchable>
        {renderSeekButton(-1)}
        {renderSeekButton(-0.5)}
        <Touchable
          label={isPlaying ? 'Pause' : 'Play'}
          disabled={!program}
          onPress={togglePlayback}
          style={styles.playButton}
        >
          <Icon glyph={isPlaying ? Pause : Play} color="onPrimary" isFilled />
        </Touchable>
        {renderSeekButton(0.5)}
        {renderSeekButton(1)}
        <Touchable
          role="switch"
          label="Loop"
          aria-checked={loop}
          hitSlop={6}
          onPress={() =>
            runAction(updateTabSettings(services, tab, { loop: !loop }))
          }
          style={[styles.capsule, loop && styles.activeCapsule]}
        >
          <Icon glyph={Repeat} size={17} color={loop ? 'onPrimary' : 'text'} />
        </Touchable>
      </View>
    </>
  );
}

export function PlayerBar(props: PlayerBarProps): ReactElement {
  return (
    <Panel style={useStyles().bar}>
      <PlayerControls {...props} />
    </Panel>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: 10,
    paddingTop: 0,
    paddingBottom: spacing.sm,
    boxShadow: shadows.floating,
  },
  controls: { flexDirection: 'row', alignItems: 'center', marginTop: -6 },
  capsule: {
    width: '15%',
    minWidth: MIN_TOUCH_SIZE,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  activeCapsule: { backgroundColor: colors.primary },
  seekButton: {
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  playButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
