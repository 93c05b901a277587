import type { ReactElement } from 'react';
import { VoiceList } from '../../components/VoiceList';
import { useAction } from '../../hooks/useAction';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useVoices } from '../../hooks/useVoices';
import { updateSettings } from '../../services/settings';
import { NORMAL_SPEECH_RATE, selectVoice } from '../../services/voices';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';

export function DefaultVoiceSheet(): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { closeOverlay } = useOverlays();
  const voices = useVoices();
  const voiceId = useLibrary(({ settings }) => settings.defaultVoiceId);
  return (
    <Sheet
      title="Default voice"
      message="New exemplars start with this voice."
      footer={<Button label="Done" onPress={closeOverlay} />}
    >
      <VoiceList
        voices={voices}
        selectedId={selectVoice(voices.value ?? [], voiceId)?.id}
        rate={NORMAL_SPEECH_RATE}
        onSelect={defaultVoiceId =>
          runAction(updateSettings(services, { defaultVoiceId }))
        }
      />
    </Sheet>
  );
}
