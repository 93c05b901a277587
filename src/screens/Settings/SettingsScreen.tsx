import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { useAction } from '../../hooks/useAction';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useVoices } from '../../hooks/useVoices';
import type { ScreenProps } from '../../navigation/routes';
import { updateSettings } from '../../services/settings';
import { selectVoice } from '../../services/voices';
import type { AppSettings } from '../../types/records';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/overlays';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollPage } from '../../ui/ScrollPage';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { ControlRow } from './ControlRow';
import { DefaultVoiceSheet } from './DefaultVoiceSheet';
import { PrivacyPromise } from './PrivacyPromise';

const FORMAT_OPTIONS = [
  { value: 'm4a', label: 'm4a' },
  { value: 'wav', label: 'wav' },
] as const;

const FORMAT_DESCRIPTIONS = {
  m4a: 'Small files that sound clear',
  wav: 'Uncompressed, so files are much larger',
};

const THRESHOLD_RANGE_DB = { min: -70, max: -20, step: 5 };

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { openOverlay } = useOverlays();
  const settings = useLibrary(library => library.settings);
  const tagCount = useLibrary(library => library.tags.length);
  const voices = useVoices();
  const voice = selectVoice(voices.value ?? [], settings.defaultVoiceId);

  function saveSettings(changes: Partial<AppSettings>): void {
    runAction(updateSettings(services, changes));
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" onExit={navigation.goBack} />
      <ScrollPage>
        <SectionLabel title="Recording" />
        <RowGroup>
          <ControlRow
            title="File format"
            description={FORMAT_DESCRIPTIONS[settings.recordFormat]}
          >
            <View style={styles.formatControl}>
              <SegmentedControl
                label="Recording format"
                options={FORMAT_OPTIONS}
                value={settings.recordFormat}
                onChange={recordFormat => saveSettings({ recordFormat })}
              />
            </View>
          </ControlRow>
          <ControlRow
            title="Silence threshold"
            description="Trim removes only sound quieter than this"
          >
            <Stepper
              name="silence threshold"
              valueText={`−${Math.abs(settings.silenceThresholdDb)} dB`}
              value={settings.silenceThresholdDb}
              {...THRESHOLD_RANGE_DB}
              onChange={silenceThresholdDb =>
                saveSettings({ silenceThresholdDb })
              }
            />
          </ControlRow>
        </RowGroup>

        <SectionLabel title="Words" />
        <RowGroup>
          <SwitchRow
            title="Auto-transcribe on save"
            subtitle="Show the words of each new take and exemplar"
            value={settings.autoTranscribe}
            onChange={autoTranscribe => saveSettings({ autoTranscribe })}
          />
          <SwitchRow
            title="Estimate word timings"
            subtitle="Use the topic text when this phone can’t recognize speech"
            value={settings.estimateTimings}
            onChange={estimateTimings => saveSettings({ estimateTimings })}
          />
        </RowGroup>

        <SectionLabel title="Library" />
        <RowGroup>
          <ListRow
            title="Default voice"
            value={
              voices.status === 'loading' ? '' : voice?.name ?? 'None installed'
            }
            hasChevron
            onPress={() => openOverlay(<DefaultVoiceSheet />)}
          />
          <ListRow
            title="Tags"
            value={tagCount > 0 ? String(tagCount) : ''}
            hasChevron
            onPress={() => navigation.navigate('Tags')}
          />
        </RowGroup>

        <SectionLabel title="About" />
        <PrivacyPromise />
        <RowGroup>
          <ListRow title="Version" value={version} />
          <ListRow
            title="Licenses"
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  formatControl: { width: 128 },
});
