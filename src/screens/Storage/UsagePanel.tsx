import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palettes } from '../../design/colors';
import { radii, spacing } from '../../design/tokens';
import { sumBytes, type Usage } from '../../services/storageUsage';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';

const colors = palettes.panel;
/** The window width, at the default text size, from which the legend fits in two columns. */
const MIN_TWO_COLUMN_WIDTH = 370;

interface UsagePanelProps {
  usage: Usage;
  /** Omitted for one topic. */
  backupBytes?: number;
  freeBytes?: number;
}

export function UsagePanel({
  usage,
  backupBytes,
  freeBytes,
}: UsagePanelProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const parts = [
    {
      label: 'Recordings',
      color: colors.recording,
      sizeBytes: usage.recordingBytes,
    },
    {
      label: 'Exemplars',
      color: colors.exemplar,
      sizeBytes: usage.exemplarBytes,
    },
    { label: 'Segments', color: colors.segment, sizeBytes: usage.segmentBytes },
    ...(backupBytes === undefined
      ? []
      : [{ label: 'Backups', color: colors.success, sizeBytes: backupBytes }]),
  ];
  const totalBytes = sumBytes(parts);

  return (
    <Panel style={styles.panel}>
      <View accessible style={styles.total}>
        <AppText variant="display">{prettyBytes(totalBytes)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {freeBytes === undefined
            ? 'used'
            : `used · ${prettyBytes(freeBytes)} free`}
        </AppText>
      </View>
      <View aria-hidden style={[styles.bar, totalBytes === 0 && styles.track]}>
        {parts
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, color, sizeBytes }) => (
            <View
              key={label}
              style={[
                styles.barPart,
                {
                  flexGrow: (100 * sizeBytes) / totalBytes,
                  backgroundColor: color,
                },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, color, sizeBytes }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${prettyBytes(sizeBytes)}`}
            style={[styles.legendItem, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="small" style={styles.legendLabel}>
              {label}
            </AppText>
            <AppText variant="small" color="secondaryText">
              {prettyBytes(sizeBytes)}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.page },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  bar: { flexDirection: 'row', gap: 3, height: 10 },
  track: { borderRadius: radii.round, backgroundColor: colors.fill },
  barPart: { flexBasis: 10, borderRadius: radii.round },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
  },
  legendItem: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  halfWidth: { width: '47%' },
  dot: { width: 7, height: 7, borderRadius: radii.round },
  legendLabel: { flexGrow: 1 },
});
