import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { countTakesToday } from '../../services/statistics';
import { moveTopic } from '../../services/topics';
import { formatCount } from '../../text/labels';
import type { TopicData } from '../../types/library';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../ui/FloatingButton';
import { Screen } from '../../ui/Screen';
import { SortableList } from '../../ui/SortableList';
import { FilterPills } from './FilterPills';
import { FirstTopicPrompt } from './FirstTopicPrompt';
import { TopicCard } from './TopicCard';
import { filterTopics, NO_FILTER, resolveFilter } from './topicFilter';
import { TopicListHeader } from './TopicListHeader';

export function TopicListScreen({
  navigation,
}: ScreenProps<'TopicList'>): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { bottom } = useSafeAreaInsets();
  const topics = useLibrary(library => library.topics);
  const tags = useLibrary(library => library.tags);
  const nowMs = useCurrentTime();
  const todayCount = useLibrary(library => countTakesToday(library, nowMs));
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const filter = resolveFilter(chosenFilter, tags);
  const isSortable = filter === NO_FILTER;

  const renderTopic = useCallback(
    ({ item }: { item: TopicData }) => (
      <TopicCard topicData={item} isSortable={isSortable} />
    ),
    [isSortable],
  );

  function addTopic(): void {
    setFilter(NO_FILTER);
    navigation.navigate('TopicEditor', {});
  }

  if (topics.length === 0) {
    return (
      <Screen>
        <TopicListHeader />
        <FirstTopicPrompt onAdd={addTopic} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopicListHeader />
      <SortableList
        data={filterTopics(topics, filter)}
        keyExtractor={({ topic }) => topic.id}
        renderItem={renderTopic}
        onMove={({ topic }, target) =>
          runAction(moveTopic(services, topic.id, target.topic.id))
        }
        contentContainerStyle={{
          paddingBottom: bottom + FLOATING_BUTTON_CLEARANCE,
        }}
        ListHeaderComponent={
          <>
            <View style={styles.heading}>
              <AppText role="heading" variant="title">
                Topics
              </AppText>
              {todayCount > 0 && (
                <AppText variant="small" color="secondaryText">
                  {formatCount(todayCount, 'take')} today
                </AppText>
              )}
            </View>
            <FilterPills tags={tags} filter={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListFilter}
            title="No topics here yet"
            message="Star or tag a topic to find it with this filter."
          >
            <Button
              label="Show all topics"
              variant="secondary"
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        }
      />
      <FloatingButton label="New topic" icon={Plus} onPress={addTopic} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
});
