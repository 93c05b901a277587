import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../design/tokens';
import { usePlayback } from '../hooks/usePlayback';
import { useServices } from '../hooks/useServices';
import { getPlayheadMs } from '../services/playback/playbackState';
import { getExcerptRange, type Excerpt } from '../services/playback/programs';
import { formatDuration } from '../text/labels';
import type { TabName } from '../types/library';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useLayoutRoom } from '../ui/useLayoutRoom';
import { TagChips } from './TagChips';
import { Waveform } from './Waveform';

interface AudioRowProps extends Excerpt {
  name: string;
  tagIds?: string[];
  tab: TabName;
  color: 'recording' | 'exemplar';
  /** Marks the clip that attempts are compared with. */
  isChosen?: boolean;
  onPlay(): void;
  trailing?: ReactNode;
}

/** A compact row that plays or pauses one file. */
export function AudioRow({
  name,
  tagIds = [],
  audio,
  range,
  tab,
  color,
  isChosen,
  onPlay,
  trailing,
}: AudioRowProps): ReactElement {
  const styles = useStyles();
  const { playback } = useServices();
  const { startMs, endMs } = getExcerptRange({ audio, range });
  const { isNarrow } = useLayoutRoom();
  const isPlaying = usePlayback(
    tab,
    state => state.isPlaying && getPlayheadMs(state, audio.filePath) !== null,
  );
  return (
    <View style={styles.row}>
      <Touchable
        label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
        aria-selected={isChosen}
        onPress={isPlaying ? playback.pause : onPlay}
        style={styles.content}
      >
        <View style={[styles.disc, isChosen && styles.chosenDisc]}>
          <Icon
            glyph={isPlaying ? Pause : Play}
            size={14}
            color={isChosen ? 'exemplarText' : 'text'}
            isFilled
          />
        </View>
        <View style={styles.name}>
          <AppText variant="menu" numberOfLines={2}>
            {name}
          </AppText>
          {tagIds.length > 0 && <TagChips tagIds={tagIds} />}
        </View>
        {!isNarrow && (
          <View style={styles.waveform}>
            <Waveform
              audio={audio}
              range={range}
              tab={tab}
              color={color}
              height={24}
            />
          </View>
        )}
        {!trailing && (
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            isTabular
          >
            {formatDuration(endMs - startMs)}
          </AppText>
        )}
      </Touchable>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
  },
  disc: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  chosenDisc: { backgroundColor: colors.exemplarTint },
  name: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  waveform: { width: '28%' },
  trailing: { flexDirection: 'row', marginRight: -spacing.md },
}));
