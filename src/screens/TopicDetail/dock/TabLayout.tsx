import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MicrophoneBanner } from '../../../components/MicrophoneBanner';
import { spacing } from '../../../design/tokens';
import { useRecording } from '../../../hooks/useRecording';
import { useServices } from '../../../hooks/useServices';
import type { Program } from '../../../services/playback/programs';
import type { TabName, TopicData } from '../../../types/library';
import { useSelection } from '../topicSelection';
import { SelectionBar } from '../words/SelectionBar';
import { PlayerBar } from './PlayerBar';
import { RecordingPanel } from './RecordingPanel';

interface TabLayoutProps {
  tab: TabName;
  topicData: TopicData;
  /** What Play starts. Null when the tab has nothing to play. */
  program: Program | null;
  children: ReactNode;
}

/** A tab's content above its dock, which holds the player bar or, during capture, the level meter. */
export function TabLayout({
  tab,
  topicData,
  program,
  children,
}: TabLayoutProps): ReactElement {
  const { recording } = useServices();
  const isCurrentTab = useSelection(selection => selection.tab === tab);
  const wordSelection = useSelection(selection => selection.wordSelection);
  const captureTarget = useRecording(({ target }) => target);
  const isPermissionDenied = useRecording(state => state.isPermissionDenied);

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      {isCurrentTab && (
        <View style={styles.dock}>
          {isPermissionDenied && (
            <MicrophoneBanner onDismiss={recording.dismissPermissionBanner} />
          )}
          {wordSelection && !captureTarget && (
            <SelectionBar selection={wordSelection} />
          )}
          {captureTarget ? (
            <RecordingPanel topicData={topicData} target={captureTarget} />
          ) : (
            <PlayerBar tab={tab} program={program} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  dock: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 6,
    paddingBottom: 10,
  },
});
