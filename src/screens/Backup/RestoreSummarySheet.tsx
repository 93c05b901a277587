import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import type {
  RestoreMode,
  RestoreSummary,
} from '../../services/backup/restoreBackup';
import { formatDateTime } from '../../text/dates';
import { formatCount } from '../../text/labels';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { describeCounts } from './backupLabels';

const FIGURES = [
  { name: 'topics', label: 'Topics' },
  { name: 'takes', label: 'Takes' },
  { name: 'exemplars', label: 'Exemplars' },
] as const;

interface RestoreSummarySheetProps {
  summary: RestoreSummary;
  onChoose(mode: RestoreMode): void;
}

function listWarnings(summary: RestoreSummary): string[] {
  const { missingAudioCount, invalidRecordCount } = summary;
  const warnings: string[] = [];
  if (missingAudioCount > 0) {
    const files = formatCount(missingAudioCount, 'audio file');
    warnings.push(
      `This backup is missing ${files}. Takes, exemplars and clips without audio will be left out.`,
    );
  }
  if (invalidRecordCount > 0) {
    const records = formatCount(invalidRecordCount, 'damaged item');
    warnings.push(`${records} will be left out.`);
  }
  return warnings;
}

export function RestoreSummarySheet({
  summary,
  onChoose,
}: RestoreSummarySheetProps): ReactElement {
  const styles = useStyles();
  const { timer } = useServices().devices;
  const { closeOverlay } = useOverlays();
  const hasTopics = useLibrary(({ topics }) => topics.length > 0);
  const { counts, mergeCounts } = summary;
  const date = formatDateTime(summary.createdAt, timer.getTime());
  const additions = mergeCounts && describeCounts(mergeCounts);
  const isMergePreferred = hasTopics && !!additions;

  const buttons = (
    <>
      <View style={styles.choices}>
        <Button
          label={mergeCounts ? 'Replace all' : 'Restore'}
          variant={hasTopics ? 'secondary' : 'primary'}
          onPress={() => onChoose('replace')}
          style={styles.choice}
        />
        {mergeCounts && (
          <Button
            label="Merge"
            variant={isMergePreferred ? 'primary' : 'secondary'}
            disabled={!additions}
            onPress={() => onChoose('merge')}
            style={styles.choice}
          />
        )}
      </View>
      <Button label="Cancel" variant="secondary" onPress={closeOverlay} />
    </>
  );

  return (
    <Sheet
      title="Restore this backup?"
      message={`${date} · ${prettyBytes(summary.sizeBytes)}`}
      footer={buttons}
    >
      {listWarnings(summary).map(text => (
        <Banner key={text} tone="error" icon={TriangleAlert} message={text} />
      ))}
      <View style={styles.figures}>
        {FIGURES.map(({ name, label }) => (
          <View
            key={name}
            accessible
            aria-label={`${label}: ${counts[name]}`}
            style={styles.figure}
          >
            <AppText variant="heading" isTabular isCentered>
              {counts[name].toLocaleString('en-US')}
            </AppText>
            <AppText variant="small" color="secondaryText" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {mergeCounts ? (
        <>
          <AppText color="secondaryText">
            <AppText variant="row">Merge </AppText>
            {additions
              ? `adds ${additions}, and keeps everything you have now.`
              : 'has nothing to add: you already have everything in this backup.'}
          </AppText>
          <AppText color="secondaryText">
            <AppText variant="row">Replace all </AppText>
            makes your library and settings match the backup.
            {hasTopics && ' Your current library is backed up first.'}
          </AppText>
        </>
      ) : (
        <AppText color="secondaryText">
          The library that could not be opened stays on this phone, with its
          audio.
        </AppText>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  figure: { flexGrow: 1, minWidth: 72 },
  choices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
}));
