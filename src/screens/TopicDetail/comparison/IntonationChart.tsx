import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { WordIntonation } from '../../../audio/intonation';
import { COMPACT_FONT_SCALE } from '../../../design/tokens';
import { usePlayback } from '../../../hooks/usePlayback';
import { getPlayheadMs } from '../../../services/playback/playbackState';
import type { TabName } from '../../../types/library';
import { useWidth } from '../../../ui/useWidth';
import { findCurrentWordIndex } from '../words/wordRange';
import {
  COLUMN_GAP,
  computeColumnWidths,
  computeSemitoneRange,
} from './chartGeometry';
import { WordColumn } from './WordColumn';

interface IntonationChartProps {
  tab: TabName;
  words: WordIntonation[];
  takeFilePath: string;
  modelFilePath: string;
  onPressWord(wordIndex: number): void;
  onLongPressWord?(wordIndex: number): void;
}

/** One column per word, virtualized, and scrolled to the word that is playing. */
export function IntonationChart({
  tab,
  words,
  takeFilePath,
  modelFilePath,
  onPressWord,
  onLongPressWord,
}: IntonationChartProps): ReactElement {
  const { width, onLayout } = useWidth();
  const fontScale = Math.min(
    COMPACT_FONT_SCALE,
    useWindowDimensions().fontScale,
  );
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlatList<WordIntonation>>(null);

  const { semitoneRange, takeRanges, exemplarRanges } = useMemo(
    () => ({
      semitoneRange: computeSemitoneRange(words),
      takeRanges: words.map(({ takeRange }) => takeRange),
      exemplarRanges: words.map(({ exemplarRange }) => exemplarRange),
    }),
    [words],
  );
  const columns = useMemo(() => {
    let offset = 0;
    return computeColumnWidths(words, width, fontScale).map((length, index) => {
      const column = { index, offset, length };
      offset += length + COLUMN_GAP;
      return column;
    });
  }, [words, width, fontScale]);

  const currentIndex = usePlayback(tab, state => {
    const modelPlayheadMs = getPlayheadMs(state, modelFilePath);
    return modelPlayheadMs === null
      ? findCurrentWordIndex(takeRanges, getPlayheadMs(state, takeFilePath))
      : findCurrentWordIndex(exemplarRanges, modelPlayheadMs);
  });
  useEffect(() => {
    if (currentIndex >= 0) {
      list.current?.scrollToIndex({
        index: currentIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [currentIndex, isMotionReduced]);

  return (
    <FlatList
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      windowSize={5}
      data={words}
      getItemLayout={(_, index) => columns[index]}
      onLayout={onLayout}
      renderItem={({ item, index }) => (
        <WordColumn
          word={item}
          width={columns[index].length}
          semitoneRange={semitoneRange}
          isCurrent={index === currentIndex}
          isLast={index === words.length - 1}
          onPress={() => onPressWord(index)}
          onLongPress={onLongPressWord && (() => onLongPressWord(index))}
        />
      )}
    />
  );
}
