import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import { createAlternatingProgram } from '../../../services/playback/programs';
import { findFirstAndLatestTakes } from '../../../services/topicProgress';
import { formatShortDate } from '../../../text/dates';
import type { TopicData } from '../../../types/library';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { RowGroup } from '../../../ui/RowGroup';

const STEP_NAMES = ['Then', 'Now'];

export function ThenAndNow({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const { playback, devices } = useServices();
  const takes = useMemo(() => findFirstAndLatestTakes(topicData), [topicData]);
  // Compares files rather than programs, so that a change to the topic during playback keeps the state.
  const playingIndex = useStore(
    playback.state,
    ({ program, isPlaying, stepIndex }) =>
      isPlaying &&
      takes?.every(
        (take, index) => program?.steps[index]?.[0].filePath === take.filePath,
      )
        ? stepIndex
        : null,
  );

  function getSubtitle(): string {
    if (!takes) {
      return 'Record two takes to hear how far you’ve come';
    }
    if (playingIndex === null) {
      return 'Hear your first take, then your latest';
    }
    const { name, createdAt } = takes[playingIndex];
    const dateText = formatShortDate(createdAt, devices.timer.getTime());
    return `${STEP_NAMES[playingIndex]}: ${name} · ${dateText}`;
  }

  function togglePlayback(): void {
    if (playingIndex !== null) {
      playback.stop();
    } else if (takes) {
      const excerpts = takes.map(audio => ({ audio }));
      playback.play(
        createAlternatingProgram(topicData.topic.id, 'recordings', excerpts),
      );
    }
  }

  return (
    <RowGroup>
      <ListRow
        title="Then and now"
        subtitle={getSubtitle()}
        icon={History}
        trailing={
          <IconButton
            label={`${playingIndex === null ? 'Play' : 'Stop'} then and now`}
            icon={playingIndex === null ? Play : Square}
            variant="round"
            disabled={!takes}
            onPress={togglePlayback}
          />
        }
      />
    </RowGroup>
  );
}
