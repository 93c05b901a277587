import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useBusyAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { generateExemplar } from '../../../services/generation';
import { NORMAL_SPEECH_RATE } from '../../../services/voices';
import type { Topic } from '../../../types/records';
import { Button } from '../../../ui/Button';
import { useOpenExemplar } from './useOpenExemplar';

interface QuickExemplarButtonProps {
  topic: Topic;
  variant?: 'primary' | 'secondary';
}

/** Generates an exemplar of the topic text with the default voice, in one tap. */
export function QuickExemplarButton({
  topic,
  variant,
}: QuickExemplarButtonProps): ReactElement {
  const services = useServices();
  const openExemplar = useOpenExemplar(topic.id);
  const { isBusy, runAction } = useBusyAction();
  const request = { text: topic.text, voiceId: null, rate: NORMAL_SPEECH_RATE };
  return (
    <Button
      label="Hear it in the default voice"
      icon={Volume2}
      variant={variant}
      isLoading={isBusy}
      onPress={() =>
        runAction(
          generateExemplar(services, topic.id, request).then(openExemplar),
          'Could not generate the exemplar',
        )
      }
    />
  );
}
