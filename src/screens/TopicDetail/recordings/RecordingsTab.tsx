import ChartColumn from 'lucide-react-native/icons/chart-column';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../design/tokens';
import { useRecording } from '../../../hooks/useRecording';
import { listTakes } from '../../../storage/queries';
import { formatCount } from '../../../text/labels';
import type { TopicData } from '../../../types/library';
import { EmptyState } from '../../../ui/EmptyState';
import { Pill } from '../../../ui/Pill';
import { TabLayout } from '../dock/TabLayout';
import { QuickExemplarButton } from '../exemplars/QuickExemplarButton';
import { ImportButton } from '../items/ImportButton';
import { ItemList } from '../items/ItemList';
import { createItemProgram, useExpandedItem } from '../items/itemTab';
import { ListToolbar } from '../items/ListToolbar';
import { ProgressPanel } from '../progress/ProgressPanel';

export function RecordingsTab({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const takes = listTakes(topicData);
  const expandedTake = useExpandedItem('recordings', takes);
  const [isProgressShown, setIsProgressShown] = useState(false);

  // The list comes back for a new take, which the chart would hide.
  const isSaving = useRecording(({ status }) => status === 'saving');
  useEffect(() => {
    if (isSaving) {
      setIsProgressShown(false);
    }
  }, [isSaving]);

  const toolbar = (
    <ListToolbar title={formatCount(takes.length, 'take')}>
      <Pill
        label="Progress"
        icon={ChartColumn}
        isSelected={isProgressShown}
        onPress={() => setIsProgressShown(!isProgressShown)}
      />
      <ImportButton topicId={topicData.topic.id} kind="recording" />
    </ListToolbar>
  );
  return (
    <TabLayout
      tab="recordings"
      topicData={topicData}
      program={expandedTake ? createItemProgram(expandedTake) : null}
    >
      {isProgressShown ? (
        <ScrollView>
          {toolbar}
          <View style={styles.progress}>
            <ProgressPanel topicData={topicData} />
          </View>
        </ScrollView>
      ) : (
        <ItemList
          items={takes}
          expandedId={expandedTake?.id}
          header={toolbar}
          emptyState={
            <EmptyState
              icon={Mic}
              title="Say it back"
              message="Tap the red button and read the text aloud."
            >
              {topicData.exemplars.length === 0 && (
                <QuickExemplarButton
                  topic={topicData.topic}
                  variant="secondary"
                />
              )}
            </EmptyState>
          }
        />
      )}
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
