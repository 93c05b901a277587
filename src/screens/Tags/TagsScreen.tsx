import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { deleteTag, listTagUsage, type TagUsage } from '../../services/tags';
import { formatCount } from '../../text/labels';
import type { Tag } from '../../types/records';
import { EmptyState } from '../../ui/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/overlays';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useDialogs } from '../../ui/useDialogs';
import { TagEditorSheet } from './TagEditorSheet';

/** Returns "2 topics · 1 take", or an empty string for an unused tag. */
function formatUsage(usage: TagUsage): string {
  const counts = [
    [usage.topicCount, 'topic'],
    [usage.takeCount, 'take'],
    [usage.exemplarCount, 'exemplar'],
  ] as const;
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(' · ');
}

export function TagsScreen({ navigation }: ScreenProps<'Tags'>): ReactElement {
  const services = useServices();
  const colors = useColors();
  const runAction = useAction();
  const { openOverlay } = useOverlays();
  const { askConfirmation } = useDialogs();
  const { bottom } = useSafeAreaInsets();
  const tags = useLibrary(library => library.tags);
  const topics = useLibrary(library => library.topics);
  const usages = useMemo(() => listTagUsage({ tags, topics }), [tags, topics]);

  async function confirmDeletion(tag: Tag & TagUsage): Promise<void> {
    const usageText = formatUsage(tag);
    const isConfirmed = await askConfirmation({
      title: `Delete “${tag.name}”?`,
      message: usageText
        ? `Used on ${usageText}. Only the tag is deleted.`
        : 'Nothing uses this tag.',
      confirmLabel: 'Delete tag',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteTag(services, tag.id), 'Could not delete the tag');
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Tags" onExit={navigation.goBack} />
      <FlatList
        data={usages}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottom + FLOATING_BUTTON_CLEARANCE },
        ]}
        ListEmptyComponent={
          <EmptyState
            icon={TagIcon}
            title="No tags yet"
            message="Tags group topics, takes and exemplars by sound, situation or anything you like."
          />
        }
        renderItem={({ item: tag }) => (
          <RowGroup>
            <ListRow
              title={tag.name}
              subtitle={formatUsage(tag) || 'Not used yet'}
              onPress={() => openOverlay(<TagEditorSheet tag={tag} />)}
              leading={
                <View
                  style={[
                    styles.dot,
                    { backgroundColor: colors.tags[tag.color] },
                  ]}
                />
              }
              trailing={
                <IconButton
                  label={`Delete ${tag.name}`}
                  icon={Trash}
                  color="secondaryText"
                  style={styles.deleteButton}
                  onPress={() => confirmDeletion(tag)}
                />
              }
            />
          </RowGroup>
        )}
      />
      <FloatingButton
        label="New tag"
        icon={Plus}
        onPress={() => openOverlay(<TagEditorSheet />)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
  dot: {
    width: 14,
    height: 14,
    marginRight: spacing.sm,
    borderRadius: radii.round,
  },
  deleteButton: { marginRight: -spacing.sm },
});
