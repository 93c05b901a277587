import HardDrive from 'lucide-react-native/icons/hard-drive';
import Scissors from 'lucide-react-native/icons/scissors';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { deleteTopics } from '../../services/deletion';
import { getTotalUsage } from '../../services/storageUsage';
import { formatCount } from '../../text/labels';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DeleteButton } from './DeleteButton';
import {
  countContents,
  describeContents,
  listTopicSections,
} from './storageEntries';
import { StorageList } from './StorageList';
import { UsagePanel } from './UsagePanel';
import { useDiskUsage } from './useDiskUsage';
import { useSelection } from './useSelection';

export function StorageScreen({
  navigation,
}: ScreenProps<'Storage'>): ReactElement {
  const services = useServices();
  const topics = useLibrary(library => library.topics);
  const sections = useMemo(() => listTopicSections(topics), [topics]);
  const { refreshDiskUsage, ...diskUsage } = useDiskUsage();
  const selection = useSelection();
  const usage = getTotalUsage(topics);
  const selectedTopics = topics.filter(({ topic }) =>
    selection.selectedIds.has(topic.id),
  );
  const openTopic = useCallback(
    (topicId: string) => navigation.navigate('TopicStorage', { topicId }),
    [navigation],
  );

  async function deleteSelection(): Promise<void> {
    await deleteTopics(services, [...selection.selectedIds]);
    refreshDiskUsage();
  }

  return (
    <Screen>
      <ScreenHeader title="Storage" onExit={navigation.goBack} />
      <StorageList
        sections={sections}
        selection={selection}
        onOpen={openTopic}
        header={
          <>
            <UsagePanel usage={usage} {...diskUsage} />
            {usage.recordingBytes > 0 && (
              <RowGroup>
                <ListRow
                  title="Bulk trim silence"
                  icon={Scissors}
                  hasChevron
                  onPress={() => navigation.navigate('BulkTrim')}
                />
              </RowGroup>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={HardDrive}
            title="No topics yet"
            message="Add a topic and record a take to see the space it uses."
          />
        }
      />
      {selectedTopics.length > 0 && (
        <DeleteButton
          countLabel={formatCount(selectedTopics.length, 'topic')}
          freedBytes={getTotalUsage(selectedTopics).totalBytes}
          notes={[describeContents(countContents(selectedTopics))]}
          onDelete={deleteSelection}
        />
      )}
    </Screen>
  );
}
