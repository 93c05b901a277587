import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design/tokens';
import { useAction } from '../../../hooks/useAction';
import { useLibrary } from '../../../hooks/useLibrary';
import { useServices } from '../../../hooks/useServices';
import { updateTabSettings } from '../../../services/settings';
import { formatDuration } from '../../../text/labels';
import type { TabSettings } from '../../../types/records';
import { Pill } from '../../../ui/Pill';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Stepper } from '../../../ui/Stepper';

const MAX_GAP_MS = 3000;
const GAP_STEP_MS = 500;
const MODE_OPTIONS = [
  { value: 'alternating', label: 'Alternating' },
  { value: 'simultaneous', label: 'Simultaneous' },
] as const;

export function ComparisonOptions({
  trailing,
}: {
  trailing: ReactNode;
}): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { compareMode, gapMs, alignFirstWords, splitChannels } = useLibrary(
    ({ tabSettings }) => tabSettings.comparison,
  );

  function changeSettings(changes: Partial<TabSettings>): void {
    runAction(updateTabSettings(services, 'comparison', changes));
  }

  return (
    <>
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={compareMode}
        onChange={value => changeSettings({ compareMode: value })}
      />
      <View style={styles.options}>
        {compareMode === 'alternating' ? (
          <Stepper
            name="gap"
            valueText={`Gap ${formatDuration(gapMs)}`}
            value={gapMs}
            min={0}
            max={MAX_GAP_MS}
            step={GAP_STEP_MS}
            onChange={value => changeSettings({ gapMs: value })}
          />
        ) : (
          <>
            <Pill
              label="Line up the first words"
              isSelected={alignFirstWords}
              onPress={() =>
                changeSettings({ alignFirstWords: !alignFirstWords })
              }
            />
            <Pill
              label="Split left and right"
              isSelected={splitChannels}
              onPress={() => changeSettings({ splitChannels: !splitChannels })}
            />
          </>
        )}
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  trailing: { marginLeft: 'auto' },
});
