import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TagChips } from '../../components/TagChips';
import { radii, spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDeleteTopic } from '../../hooks/useDeleteTopic';
import { useServices } from '../../hooks/useServices';
import type { RootNavigation } from '../../navigation/routes';
import { moveTopic, toggleTopicFavorite } from '../../services/topics';
import { listTakes } from '../../storage/queries';
import { formatRelativeTime } from '../../text/dates';
import { formatCount, formatIpa, getFirstLine } from '../../text/labels';
import type { TopicData } from '../../types/library';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DragHandle } from '../../ui/DragHandle';
import { StarButton } from '../../ui/StarButton';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Touchable } from '../../ui/Touchable';

interface TopicCardProps {
  topicData: TopicData;
  isSortable: boolean;
}

function describeActivity(topicData: TopicData, nowMs: number): string {
  const takeCount = formatCount(listTakes(topicData).length, 'take');
  const { lastPracticedAt } = topicData.topic;
  return lastPracticedAt === null
    ? takeCount
    : `${takeCount} · ${formatRelativeTime(lastPracticedAt, nowMs)}`;
}

export const TopicCard = memo(function TopicCardView({
  topicData,
  isSortable,
}: TopicCardProps): ReactElement {
  const { topic } = topicData;
  const services = useServices();
  const navigation = useNavigation<RootNavigation>();
  const runAction = useAction();
  const deleteTopic = useDeleteTopic();
  const activity = describeActivity(topicData, useCurrentTime());

  function moveBy(offset: number): void {
    const { topics } = services.store.getLibrary();
    const target: TopicData | undefined =
      topics[topics.indexOf(topicData) + offset];
    if (target) {
      runAction(moveTopic(services, topic.id, target.topic.id));
    }
  }

  return (
    <SwipeToDelete onDelete={() => deleteTopic(topicData)}>
      <Card style={styles.card}>
        <Touchable
          label={`${topic.title}, ${activity}`}
          accessibilityHint={getFirstLine(topic.text)}
          customActions={[
            { label: 'Delete', onPress: () => deleteTopic(topicData) },
          ]}
          onPress={() =>
            navigation.navigate('TopicDetail', { topicId: topic.id })
          }
          style={styles.content}
        >
          <AppText variant="row" numberOfLines={2} style={styles.title}>
            {topic.title}
          </AppText>
          <AppText numberOfLines={1}>{getFirstLine(topic.text)}</AppText>
          {!!topic.ipa && (
            <AppText variant="ipaSmall" color="secondaryText" numberOfLines={1}>
              {formatIpa(getFirstLine(topic.ipa))}
            </AppText>
          )}
          <View style={styles.footer}>
            <TagChips tagIds={topic.tagIds} />
            <AppText variant="small" color="secondaryText">
              {activity}
            </AppText>
          </View>
        </Touchable>
        <View style={styles.controls}>
          <StarButton
            name={topic.title}
            isStarred={topic.favorite}
            onPress={() => runAction(toggleTopicFavorite(services, topic.id))}
          />
          {isSortable && <DragHandle name={topic.title} onMoveBy={moveBy} />}
        </View>
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.panel },
  content: { gap: 2, padding: 18, paddingBottom: spacing.lg },
  title: { marginRight: 64, marginBottom: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  controls: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.sm,
    flexDirection: 'row',
  },
});
