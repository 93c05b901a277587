import Captions from 'lucide-react-native/icons/captions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import {
  isRecognizerMissing,
  TRANSCRIPT_ERROR_MESSAGES,
} from '../../../services/transcription/transcriptFailure';
import {
  enableEstimatedTimings,
  requestTranscript,
} from '../../../services/transcription/transcripts';
import type { AudioItem } from '../../../types/library';
import { Banner } from '../../../ui/Banner';

interface TranscriptStatusProps {
  item: AudioItem;
  /** False when the transcript of a "done" item could not be read. */
  hasTranscript: boolean;
}

/** Says why `item` has no words, and offers the way to get them. */
export function TranscriptStatus({
  item,
  hasTranscript,
}: TranscriptStatusProps): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { transcriptStatus, transcriptError } = item;
  const retry = {
    label: 'Retry',
    onPress: () => runAction(requestTranscript(services, item)),
  };
  const estimate = {
    label: 'Use the topic text instead',
    onPress: () => runAction(enableEstimatedTimings(services, item)),
  };

  if (transcriptStatus === 'pending') {
    return <Banner message="Transcribing…" />;
  }
  if (transcriptStatus === 'none') {
    return (
      <Banner
        icon={Captions}
        message="Transcribe this to tap and drill its words."
        actions={[{ ...retry, label: 'Transcribe' }]}
      />
    );
  }
  if (transcriptStatus === 'done' && hasTranscript) {
    return (
      <Banner icon={VolumeX} message="No speech heard" actions={[retry]} />
    );
  }
  return (
    <Banner
      icon={CircleAlert}
      message={TRANSCRIPT_ERROR_MESSAGES[transcriptError ?? 'failed']}
      actions={
        isRecognizerMissing(transcriptError) ? [estimate, retry] : [retry]
      }
    />
  );
}
