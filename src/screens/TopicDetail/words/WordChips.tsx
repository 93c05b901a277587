import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { getPlayheadMs } from '../../../services/playback/playbackState';
import { isExemplar } from '../../../storage/queries';
import type { ChipWord } from '../../../text/intendedWords';
import type { AudioItem } from '../../../types/library';
import { Button } from '../../../ui/Button';
import { createItemProgram, getItemTab } from '../items/itemTab';
import { useSelection, useSelectionStore } from '../topicSelection';
import { useWordActions } from './useWordActions';
import { LONG_PRESS_MS, WordChip, type ChipHandlers } from './WordChip';
import {
  adjustRange,
  createRangeBetween,
  findChipIndex,
  findCurrentWordIndex,
  isInRange,
  type WordRange,
} from './wordRange';

/** Holds the longest topic text. The transcript of a long import shows a page at a time. */
const PAGE_WORD_COUNT = 400;
/** The drag takes over from the chip's touch, so it must start after the chip's long press. */
const DRAG_DELAY_MS = LONG_PRESS_MS + 60;

interface WordChipsProps {
  item: AudioItem;
  words: ChipWord[];
}

export function WordChips({ item, words }: WordChipsProps): ReactElement {
  const { playback } = useServices();
  const selectionStore = useSelectionStore();
  const { openWordMenu } = useWordActions();
  const [visibleCount, setVisibleCount] = useState(PAGE_WORD_COUNT);
  const layouts = useRef<LayoutRectangle[]>([]);
  const dragAnchorIndex = useRef<number | null>(null);
  const selectedRange = useSelection(({ wordSelection }) =>
    wordSelection?.words === words ? wordSelection : null,
  );
  const currentIndex = usePlayback(getItemTab(item), state =>
    findCurrentWordIndex(words, getPlayheadMs(state, item.filePath)),
  );

  useEffect(
    () => () => selectionStore.setState({ wordSelection: null }),
    [selectionStore, words],
  );

  // Stable during playback and selection, so that only the chips that change render.
  const handlers = useMemo((): ChipHandlers & {
    onDrag(index: number): void;
  } => {
    function selectRange(range: WordRange | null): void {
      selectionStore.setState({
        wordSelection: range && { ...range, source: item, words },
      });
    }
    return {
      onLayout(index, layout) {
        layouts.current[index] = layout;
      },
      onPress(index) {
        const { wordSelection } = selectionStore.getState();
        if (wordSelection) {
          selectRange(adjustRange(wordSelection, index));
        } else {
          const position = { stepIndex: 0, positionMs: words[index].startMs };
          playback.play(createItemProgram(item), position);
        }
      },
      onLongPress(index) {
        const { wordSelection } = selectionStore.getState();
        if (wordSelection && isInRange(wordSelection, index)) {
          dragAnchorIndex.current = null;
          openWordMenu(wordSelection);
        } else {
          dragAnchorIndex.current = index;
          selectRange(createRangeBetween(index, index));
        }
      },
      onDrag(index) {
        if (dragAnchorIndex.current !== null && index >= 0) {
          selectRange(createRangeBetween(dragAnchorIndex.current, index));
        }
      },
    };
  }, [item, words, playback, selectionStore, openWordMenu]);

  const pan = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: DRAG_DELAY_MS,
    onUpdate: ({ x, y }) =>
      handlers.onDrag(findChipIndex(layouts.current, x, y)),
    onFinalize: () => {
      dragAnchorIndex.current = null;
    },
  });

  return (
    <>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} style={styles.chips}>
          {words.slice(0, visibleCount).map((word, index) => (
            <WordChip
              key={index}
              index={index}
              word={word}
              speaker={isExemplar(item) ? 'exemplar' : 'recording'}
              isCurrent={index === currentIndex}
              isSelected={isInRange(selectedRange, index)}
              handlers={handlers}
            />
          ))}
        </View>
      </GestureDetector>
      {words.length > visibleCount && (
        <Button
          label="Show more words"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_WORD_COUNT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
