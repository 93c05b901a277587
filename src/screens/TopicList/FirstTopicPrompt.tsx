import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { decodePeaks } from '../../audio/peaks';
import { spacing } from '../../design/tokens';
import { Bars } from '../../ui/Bars';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Panel } from '../../ui/Panel';
import { ScrollPage } from '../../ui/ScrollPage';

const EXEMPLAR_BARS = decodePeaks('137elofakwzqfcikmjd9642');
const TAKE_BARS = decodePeaks('258gnjdbowyteagmkgca532');

export function FirstTopicPrompt({ onAdd }: { onAdd(): void }): ReactElement {
  const barProps = { width: 146, height: 32 };
  return (
    <ScrollPage>
      <EmptyState
        title="No topics yet — add the sentence you want to practice"
        message="Hear it, say it back, and compare the two."
        illustration={
          <Panel style={styles.illustration}>
            <Bars {...barProps} amplitudes={EXEMPLAR_BARS} color="exemplar" />
            <Bars {...barProps} amplitudes={TAKE_BARS} color="recording" />
          </Panel>
        }
      >
        <Button label="Add a topic" icon={Plus} onPress={onAdd} />
      </EmptyState>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  illustration: {
    gap: spacing.sm,
    padding: spacing.page,
    marginBottom: spacing.md,
  },
});
