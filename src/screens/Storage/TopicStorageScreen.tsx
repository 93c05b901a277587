import HardDrive from 'lucide-react-native/icons/hard-drive';
import StarOff from 'lucide-react-native/icons/star-off';
import { useMemo, type ReactElement } from 'react';
import { useTopicData } from '../../hooks/useLibrary';
import type { ScreenProps } from '../../navigation/routes';
import {
  getTotalUsage,
  listUnstarredTakeIds,
} from '../../services/storageUsage';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DeleteItemsButton } from './DeleteItemsButton';
import { listItemSections } from './storageEntries';
import { StorageList } from './StorageList';
import { UsagePanel } from './UsagePanel';
import { useSelection } from './useSelection';

export function TopicStorageScreen({
  navigation,
  route,
}: ScreenProps<'TopicStorage'>): ReactElement {
  const topicData = useTopicData(route.params.topicId);
  const selection = useSelection();
  const sections = useMemo(
    () => (topicData ? listItemSections(topicData) : []),
    [topicData],
  );
  const unstarredIds = topicData ? listUnstarredTakeIds(topicData) : [];

  return (
    <Screen>
      <ScreenHeader
        title={topicData?.topic.title ?? 'Storage'}
        onExit={navigation.goBack}
      />
      <StorageList
        sections={sections}
        selection={selection}
        header={
          <>
            <UsagePanel usage={getTotalUsage(topicData ? [topicData] : [])} />
            {unstarredIds.length > 0 && (
              <RowGroup>
                <ListRow
                  title="Select unstarred takes"
                  icon={StarOff}
                  value={unstarredIds.length.toLocaleString('en-US')}
                  onPress={() => selection.replaceSelection(unstarredIds)}
                />
              </RowGroup>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={HardDrive}
            title="No audio in this topic"
            message="Takes, exemplars and segments show here once you add them."
          />
        }
      />
      {topicData && (
        <DeleteItemsButton
          topicData={topicData}
          selectedIds={selection.selectedIds}
        />
      )}
    </Screen>
  );
}
