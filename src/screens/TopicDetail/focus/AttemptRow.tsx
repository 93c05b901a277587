import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { AudioRow } from '../../../components/AudioRow';
import { useServices } from '../../../hooks/useServices';
import { createSingleProgram } from '../../../services/playback/programs';
import type { Recording } from '../../../types/records';
import { IconButton } from '../../../ui/IconButton';
import { StarButton } from '../../../ui/StarButton';
import { useItemActions } from '../items/useItemActions';

export const AttemptRow = memo(function AttemptRowView({
  attempt,
}: {
  attempt: Recording;
}): ReactElement {
  const { playback } = useServices();
  const { toggleStar, openMenu } = useItemActions(attempt);
  const { name, topicId, starred } = attempt;
  return (
    <AudioRow
      name={name}
      tagIds={attempt.tagIds}
      audio={attempt}
      tab="focus"
      color="recording"
      onPlay={() =>
        playback.play(createSingleProgram(topicId, 'focus', { audio: attempt }))
      }
      trailing={
        <>
          <StarButton name={name} isStarred={starred} onPress={toggleStar} />
          <IconButton
            label={`Options for ${name}`}
            icon={Ellipsis}
            color="secondaryText"
            onPress={openMenu}
          />
        </>
      }
    />
  );
});
