import Speech from 'lucide-react-native/icons/speech';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../design/tokens';
import { formatCount } from '../../../text/labels';
import type { TopicData } from '../../../types/library';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useOverlays } from '../../../ui/overlays';
import { TabLayout } from '../dock/TabLayout';
import { UpdateSegmentsBanner } from '../focus/UpdateSegmentsBanner';
import { ImportButton } from '../items/ImportButton';
import { ItemList } from '../items/ItemList';
import { createItemProgram, useExpandedItem } from '../items/itemTab';
import { ListToolbar } from '../items/ListToolbar';
import { GenerateSheet } from './GenerateSheet';
import { QuickExemplarButton } from './QuickExemplarButton';
import { useOpenExemplar } from './useOpenExemplar';

export function ExemplarsTab({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const { topic, exemplars } = topicData;
  const { openOverlay } = useOverlays();
  const openExemplar = useOpenExemplar(topic.id);
  const expandedExemplar = useExpandedItem('exemplars', exemplars);
  const [draftText, setDraftText] = useState(topic.text);
  useEffect(() => setDraftText(topic.text), [topic.text]);

  function openGenerateSheet(): void {
    openOverlay(
      <GenerateSheet
        topicId={topic.id}
        initialText={draftText}
        onTextChange={setDraftText}
        onGenerated={exemplarId => {
          setDraftText(topic.text);
          openExemplar(exemplarId);
        }}
      />,
    );
  }

  return (
    <TabLayout
      tab="exemplars"
      topicData={topicData}
      program={expandedExemplar ? createItemProgram(expandedExemplar) : null}
    >
      <ItemList
        items={exemplars}
        expandedId={expandedExemplar?.id}
        header={
          <>
            <ListToolbar title={formatCount(exemplars.length, 'exemplar')}>
              <ImportButton topicId={topic.id} kind="exemplar" />
              <Button
                label="Generate"
                size="small"
                onPress={openGenerateSheet}
              />
            </ListToolbar>
            <UpdateSegmentsBanner topicData={topicData} style={styles.banner} />
          </>
        }
        emptyState={
          <EmptyState
            icon={Speech}
            title="Hear how it should sound"
            message="An exemplar is the model that you compare your takes with."
          >
            <QuickExemplarButton topic={topic} />
          </EmptyState>
        }
      />
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.page, marginBottom: spacing.md },
});
