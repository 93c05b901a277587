import { useFocusEffect } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDeleteTopic } from '../../hooks/useDeleteTopic';
import { useTopicData } from '../../hooks/useLibrary';
import { useIsRecorderBusy } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { toggleTopicFavorite } from '../../services/topics';
import type { TopicData } from '../../types/library';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useDialogs } from '../../ui/useDialogs';
import { PracticeText } from './PracticeText';
import { createSelectionStore, SelectionContext } from './topicSelection';
import { TopicTabs } from './TopicTabs';

export function TopicDetailScreen({
  navigation,
  route,
}: ScreenProps<'TopicDetail'>): ReactElement | null {
  const { topicId } = route.params;
  const services = useServices();
  const topicData = useTopicData(topicId);
  const runAction = useAction();
  const deleteTopic = useDeleteTopic();
  const { showMenu } = useDialogs();
  const isRecorderBusy = useIsRecorderBusy();
  const [selectionStore] = useState(() =>
    createSelectionStore(topicData, route.params),
  );

  useFocusEffect(
    useCallback(
      () => () => {
        services.playback.stop();
        services.recording.stopRecording('left_topic');
        services.recording.dismissPermissionBanner();
      },
      [services],
    ),
  );

  const isDeleted = !topicData;
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function openMenu(currentData: TopicData): void {
    const { title, favorite } = currentData.topic;
    showMenu({
      title,
      actions: [
        {
          title: 'Edit topic',
          icon: Pencil,
          onPress: () => navigation.navigate('TopicEditor', { topicId }),
        },
        {
          title: favorite ? 'Remove from favorites' : 'Add to favorites',
          icon: Star,
          onPress: () => runAction(toggleTopicFavorite(services, topicId)),
        },
        {
          title: 'Delete topic',
          icon: Trash2,
          isDestructive: true,
          onPress: () => deleteTopic(currentData),
        },
      ],
    });
  }

  if (!topicData) {
    return null;
  }
  return (
    <SelectionContext value={selectionStore}>
      <Screen>
        <ScreenHeader
          title={topicData.topic.title}
          onExit={navigation.goBack}
          trailing={
            <IconButton
              label="Topic options"
              icon={Ellipsis}
              variant="round"
              disabled={isRecorderBusy}
              onPress={() => openMenu(topicData)}
            />
          }
        />
        <PracticeText topicData={topicData} />
        <TopicTabs topicData={topicData} />
      </Screen>
    </SelectionContext>
  );
}
