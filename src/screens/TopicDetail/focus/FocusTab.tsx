import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../design/tokens';
import type { TopicData } from '../../../types/library';
import type { FocusSegment } from '../../../types/records';
import { EmptyState } from '../../../ui/EmptyState';
import { TabLayout } from '../dock/TabLayout';
import { useSelection } from '../topicSelection';
import { SegmentCard } from './SegmentCard';
import { createSegmentProgram } from './segmentPrograms';
import { UpdateSegmentsBanner } from './UpdateSegmentsBanner';

/** Lets the previously open card collapse before the list measures where to scroll. */
const SCROLL_DELAY_MS = 100;

export function FocusTab({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const { segments } = topicData;
  const segmentId = useSelection(selection => selection.segmentId);
  const clipExemplarId = useSelection(selection => selection.clipExemplarId);
  const openIndex = segments.findIndex(({ id }) => id === segmentId);

  const list = useRef<FlatList<FocusSegment>>(null);
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (openIndex >= 0) {
        list.current?.scrollToIndex({
          index: openIndex,
          viewOffset: spacing.sm,
        });
      }
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [openIndex, segmentId]);

  return (
    <TabLayout
      tab="focus"
      topicData={topicData}
      program={
        openIndex < 0
          ? null
          : createSegmentProgram(topicData, segments[openIndex], clipExemplarId)
      }
    >
      <FlatList
        ref={list}
        data={segments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SegmentCard
            segment={item}
            openTopicData={item.id === segmentId ? topicData : null}
          />
        )}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <UpdateSegmentsBanner topicData={topicData} style={styles.banner} />
        }
        ListEmptyComponent={
          <EmptyState
            icon={Crosshair}
            title="Drill one word at a time"
            message="Long-press words in a transcript to create a focus segment."
          />
        }
      />
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
  banner: { marginBottom: spacing.md },
});
