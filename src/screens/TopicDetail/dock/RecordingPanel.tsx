import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LevelMeter } from '../../../components/LevelMeter';
import { createThemedStyles } from '../../../design/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../../design/tokens';
import { useRecording } from '../../../hooks/useRecording';
import type { CaptureTarget } from '../../../services/recording/captureFile';
import { getNextRecordingName } from '../../../services/recording/recordingNames';
import { formatClockTime } from '../../../text/labels';
import type { TopicData } from '../../../types/library';
import { AppText } from '../../../ui/AppText';
import { Panel } from '../../../ui/Panel';

interface RecordingPanelProps {
  topicData: TopicData;
  target: CaptureTarget;
}

function ElapsedTime(): ReactElement {
  const elapsedTime = useRecording(state => formatClockTime(state.elapsedMs));
  return (
    <AppText
      variant="heading"
      isTabular
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {elapsedTime}
    </AppText>
  );
}

/** Hidden from screen readers, which would otherwise speak its changes into the take. */
export function RecordingPanel({
  topicData,
  target,
}: RecordingPanelProps): ReactElement {
  const styles = useStyles();
  const status = useRecording(state => state.status);
  const isRecording = status === 'recording';
  const waitingText = status === 'starting' ? 'Starting…' : 'Saving…';
  return (
    <Panel aria-hidden style={styles.panel}>
      <View style={styles.header}>
        {isRecording && <View style={styles.dot} />}
        <AppText
          variant="row"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {isRecording
            ? getNextRecordingName(topicData, target.segmentId)
            : waitingText}
        </AppText>
        <ElapsedTime />
      </View>
      <LevelMeter color="destructiveText" height={52} />
    </Panel>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { gap: spacing.sm, paddingHorizontal: 18 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.round,
    backgroundColor: colors.record,
  },
  name: { flex: 1 },
}));
