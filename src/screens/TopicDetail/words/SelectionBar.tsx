import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../../design/tokens';
import { getSelectedText, type WordSelection } from '../../../services/focus';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Panel } from '../../../ui/Panel';
import { useSelectionStore } from '../topicSelection';
import { useWordActions } from './useWordActions';

/** Docked above the player bar, so that it is in reach however long the transcript is. */
export function SelectionBar({
  selection,
}: {
  selection: WordSelection;
}): ReactElement {
  const selectionStore = useSelectionStore();
  const { openWordMenu } = useWordActions();
  return (
    <Panel style={styles.bar}>
      <IconButton
        label="Clear selection"
        icon={X}
        color="secondaryText"
        onPress={() => selectionStore.setState({ wordSelection: null })}
      />
      <AppText
        variant="row"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.words}
      >
        {getSelectedText(selection)}
      </AppText>
      <Button
        label="Word actions"
        size="small"
        isCompact
        onPress={() => openWordMenu(selection)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.sm,
  },
  words: { flex: 1 },
});
