import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  spacing,
} from '../../design/tokens';
import { useRecording } from '../../hooks/useRecording';
import { formatIpa } from '../../text/labels';
import type { TopicData } from '../../types/library';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { findTargetText, getCaptureTarget } from './captureTarget';
import { useSelection } from './topicSelection';

const COLLAPSED_LINE_COUNT = 3;
/** A longer text is set smaller, so that three lines hold more of it. */
const MAX_TITLE_SIZED_LENGTH = 48;
/** The header, the recording panel and the tab bar, which stay visible around expanded text. */
const RESERVED_HEIGHT = 260;

/** The text to say: collapsed to three lines, and in full after a tap or during capture. */
export function PracticeText({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const { topic } = topicData;
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [isExpandedByTap, setIsExpandedByTap] = useState(false);
  const captureTarget = useRecording(({ target }) => target);
  const selectedSentence = useSelection(selection =>
    selection.tab === 'comparison'
      ? findTargetText(topicData, getCaptureTarget(topicData, selection))
      : null,
  );

  const partialText = captureTarget
    ? findTargetText(topicData, captureTarget)
    : selectedSentence;
  const text = partialText ?? topic.text;
  const isExpanded = isExpandedByTap || captureTarget !== null;
  const maxFontSizeMultiplier = isExpanded
    ? MAX_FONT_SCALE
    : COMPACT_FONT_SCALE;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[
        styles.scroll,
        { maxHeight: height - top - bottom - RESERVED_HEIGHT },
      ]}
    >
      <Touchable
        label={text}
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByTap(!isExpandedByTap)}
        style={styles.content}
      >
        <AppText
          variant={text.length > MAX_TITLE_SIZED_LENGTH ? 'passage' : 'title'}
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {text}
        </AppText>
        {!!topic.ipa && partialText === null && (
          <AppText
            variant="ipa"
            color="secondaryText"
            numberOfLines={isExpanded ? undefined : 1}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {formatIpa(topic.ipa)}
          </AppText>
        )}
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: 2,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.xs,
  },
});
