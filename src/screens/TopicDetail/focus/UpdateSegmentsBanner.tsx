import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useBusyAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { listUncutExemplars, updateSegments } from '../../../services/focus';
import type { TopicData } from '../../../types/library';
import { Banner } from '../../../ui/Banner';

interface UpdateSegmentsBannerProps {
  topicData: TopicData;
  style: StyleProp<ViewStyle>;
}

export function UpdateSegmentsBanner({
  topicData,
  style,
}: UpdateSegmentsBannerProps): ReactElement | null {
  const services = useServices();
  const { isBusy, runAction } = useBusyAction();
  const isOutdated = topicData.segments.some(
    segment => listUncutExemplars(topicData, segment).length > 0,
  );
  if (!isOutdated) {
    return null;
  }
  return (
    <View style={style}>
      <Banner
        icon={Scissors}
        message="A new exemplar is not in your Focus segments yet."
        actions={[
          {
            label: 'Update segments',
            isLoading: isBusy,
            onPress: () =>
              runAction(
                updateSegments(services, topicData.topic.id),
                'Could not update the segments',
              ),
          },
        ]}
      />
    </View>
  );
}
