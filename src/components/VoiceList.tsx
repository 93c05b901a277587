import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../design/tokens';
import { useAction } from '../hooks/useAction';
import type { AsyncValue } from '../hooks/useAsyncValue';
import { useServices } from '../hooks/useServices';
import { NO_VOICE_MESSAGE, playVoiceSample } from '../services/voices';
import { getRegionName } from '../text/voiceLabels';
import type { Voice } from '../types/speechDevices';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface VoiceListProps {
  voices: AsyncValue<Voice[]>;
  selectedId: string | undefined;
  /** The speaking rate of the samples. */
  rate: number;
  onSelect(voiceId: string): void;
}

export function VoiceList({
  voices,
  selectedId,
  rate,
  onSelect,
}: VoiceListProps): ReactElement {
  const services = useServices();
  const runAction = useAction();
  useEffect(() => services.playback.stop, [services]);

  if (voices.status === 'loading') {
    return <Banner message="Looking for voices…" />;
  }
  if (!voices.value?.length) {
    return (
      <Banner tone="error" icon={CircleAlert} message={NO_VOICE_MESSAGE} />
    );
  }
  return (
    <RowGroup variant="plain">
      {voices.value.map(({ id, name, locale }) => (
        <ListRow
          key={id}
          title={`${name} · ${getRegionName(locale)}`}
          isChecked={id === selectedId}
          onPress={() => onSelect(id)}
          leading={
            <IconButton
              label={`Hear ${name}`}
              icon={CirclePlay}
              style={styles.sampleButton}
              onPress={() =>
                runAction(
                  playVoiceSample(services, id, rate),
                  'Could not play this voice',
                )
              }
            />
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  sampleButton: { marginLeft: -spacing.md },
});
