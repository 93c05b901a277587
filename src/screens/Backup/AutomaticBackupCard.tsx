import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { updateSettings } from '../../services/settings';
import type { AppSettings } from '../../types/records';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';

const FREQUENCIES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
] as const;

const MAX_KEPT_BACKUPS = 10;

export function AutomaticBackupCard(): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { autoBackup, keepBackups } = useLibrary(({ settings }) => settings);

  async function setFrequency(value: AppSettings['autoBackup']): Promise<void> {
    if (await runAction(updateSettings(services, { autoBackup: value }))) {
      await services.backup.runAutomaticBackup();
    }
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        title="Back up automatically"
        value={autoBackup !== 'off'}
        onChange={isOn => setFrequency(isOn ? 'weekly' : 'off')}
      />
      {autoBackup !== 'off' && (
        <>
          <SegmentedControl
            label="Backup frequency"
            options={FREQUENCIES}
            value={autoBackup}
            onChange={setFrequency}
          />
          <ListRow
            title="Backups to keep"
            trailing={
              <Stepper
                name="backups to keep"
                value={keepBackups}
                valueText={String(keepBackups)}
                min={1}
                max={MAX_KEPT_BACKUPS}
                step={1}
                onChange={value =>
                  runAction(updateSettings(services, { keepBackups: value }))
                }
              />
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
