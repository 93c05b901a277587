import Captions from 'lucide-react-native/icons/captions';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AudioRow } from '../../../components/AudioRow';
import { createThemedStyles } from '../../../design/theme';
import { radii, spacing } from '../../../design/tokens';
import { useServices } from '../../../hooks/useServices';
import type { Exemplar, FocusSegment } from '../../../types/records';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { useSelectionStore } from '../topicSelection';
import { playClip } from './segmentPrograms';

const NOT_TRANSCRIBED = {
  icon: Captions,
  message: 'Transcribe this exemplar to get its clip',
};

/** By clip status or, where there is no clip yet, by the exemplar's transcript status. */
const MISSING_CLIP_REASONS = {
  no_match: { icon: SearchX, message: 'Word not found in this exemplar' },
  removed: { icon: Trash2, message: 'This exemplar was deleted' },
  pending: { icon: Hourglass, message: 'Still being transcribed' },
  done: { icon: Scissors, message: 'Not cut yet' },
  none: NOT_TRANSCRIBED,
  failed: NOT_TRANSCRIBED,
};

interface MissingClipRowProps {
  name: string;
  reason: keyof typeof MISSING_CLIP_REASONS;
}

export function MissingClipRow({
  name,
  reason,
}: MissingClipRowProps): ReactElement {
  const { icon, message } = MISSING_CLIP_REASONS[reason];
  return (
    <ListRow
      title={name}
      subtitle={message}
      leading={
        <View style={useStyles().disc}>
          <Icon glyph={icon} size={16} color="secondaryText" />
        </View>
      }
    />
  );
}

interface ClipRowProps {
  segment: FocusSegment;
  exemplar: Exemplar;
  isChosen: boolean;
}

export function ClipRow({
  segment,
  exemplar,
  isChosen,
}: ClipRowProps): ReactElement {
  const services = useServices();
  const selectionStore = useSelectionStore();
  const clip = segment.clips.find(
    ({ exemplarId }) => exemplarId === exemplar.id,
  );
  if (clip?.status !== 'ok') {
    return (
      <MissingClipRow
        name={exemplar.label}
        reason={clip?.status ?? exemplar.transcriptStatus}
      />
    );
  }
  return (
    <AudioRow
      name={exemplar.label}
      audio={clip}
      tab="focus"
      color="exemplar"
      isChosen={isChosen}
      onPlay={() => {
        selectionStore.setState({ clipExemplarId: exemplar.id });
        playClip(services, segment, exemplar.id);
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: {
    marginRight: spacing.sm,
    padding: 9,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
}));
