import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WordIntonation } from '../../../audio/intonation';
import { Waveform } from '../../../components/Waveform';
import { spacing } from '../../../design/tokens';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useServices } from '../../../hooks/useServices';
import { useStableValue } from '../../../hooks/useStableValue';
import {
  analyzeComparison,
  type Analysis,
} from '../../../services/comparison/analysis';
import { padRange } from '../../../services/comparison/comparisonPair';
import {
  createAlternatingProgram,
  type Excerpt,
} from '../../../services/playback/programs';
import type { TimedWord, TimeRange } from '../../../types/audio';
import type { TabName } from '../../../types/library';
import { AppText } from '../../../ui/AppText';
import { Panel } from '../../../ui/Panel';
import { Spinner } from '../../../ui/Spinner';
import { IntonationChart } from './IntonationChart';
import { ObservationText } from './ObservationText';
import { PaceRow } from './PaceRow';
import { CHART_HEIGHT } from './chartGeometry';

const WORD_PADDING_MS = 40;
const WORD_GAP_MS = 300;

const NO_RESULT_MESSAGES = {
  no_words: 'Intonation shows once the exemplar has word timings.',
  no_speech: 'No speech heard in this take.',
  mismatch: 'This take does not seem to match the text.',
  too_long: 'Intonation shows for up to 5 minutes of audio.',
  failed: 'Could not analyze this take.',
};

interface IntonationPanelProps {
  topicId: string;
  tab: TabName;
  take: Excerpt;
  model: Excerpt;
  /** Timed in the model's file. Null while they load. */
  modelWords: TimedWord[] | null;
  isPaceShown?: boolean;
  onLongPressWord?(wordIndex: number): void;
}

type PanelResult =
  | Analysis
  | { status: 'loading' | keyof typeof NO_RESULT_MESSAGES };

/** Keeps what the analysis reads, so that a star or a new transcript does not restart it. */
function pickAudioFields({ audio, range }: Excerpt): Excerpt {
  const { filePath, format, durationMs, sizeBytes, peaks } = audio;
  const { loudnessDb, speechStartMs } = audio;
  return {
    range,
    audio: {
      filePath,
      format,
      durationMs,
      sizeBytes,
      peaks,
      loudnessDb,
      speechStartMs,
    },
  };
}

function useAnalysis({
  take,
  model,
  modelWords,
}: IntonationPanelProps): PanelResult {
  const services = useServices();
  const input = useStableValue({
    take: pickAudioFields(take),
    model: pickAudioFields(model),
    words: modelWords,
  });
  const result = useAsyncValue(
    useCallback(async (): Promise<PanelResult> => {
      if (!input.words?.length) {
        return { status: input.words ? 'no_words' : 'loading' };
      }
      return analyzeComparison(services, input.take, input.model, input.words);
    }, [services, input]),
  );
  return result.status === 'ready' ? result.value : { status: result.status };
}

function createWordExcerpt({ audio }: Excerpt, range: TimeRange): Excerpt {
  return { audio, range: padRange(range, WORD_PADDING_MS, audio.durationMs) };
}

/** Both melodies word by word, both waveforms, and at most one observation. */
export function IntonationPanel(props: IntonationPanelProps): ReactElement {
  const { topicId, tab, take, model, isPaceShown, onLongPressWord } = props;
  const { playback } = useServices();
  const result = useAnalysis(props);

  function playWord({ takeRange, exemplarRange }: WordIntonation): void {
    playback.play({
      ...createAlternatingProgram(topicId, tab, [
        createWordExcerpt(take, takeRange),
        createWordExcerpt(model, exemplarRange),
      ]),
      overrides: { loop: false, gapMs: WORD_GAP_MS },
    });
  }

  return (
    <Panel style={styles.panel}>
      {result.status === 'compared' ? (
        <IntonationChart
          tab={tab}
          words={result.words}
          takeFilePath={take.audio.filePath}
          modelFilePath={model.audio.filePath}
          onPressWord={index => playWord(result.words[index])}
          onLongPressWord={onLongPressWord}
        />
      ) : (
        <View style={styles.placeholder}>
          {result.status === 'loading' && <Spinner />}
          <AppText variant="caption" color="secondaryText" isCentered>
            {result.status === 'loading'
              ? 'Lining up the words…'
              : NO_RESULT_MESSAGES[result.status]}
          </AppText>
        </View>
      )}
      <View style={styles.waveforms}>
        <Waveform {...take} tab={tab} color="recording" height={22} />
        <Waveform {...model} tab={tab} color="exemplar" height={22} />
      </View>
      {result.status === 'compared' && isPaceShown && (
        <PaceRow words={result.words} />
      )}
      {result.status === 'compared' && result.observation && (
        <ObservationText
          observation={result.observation}
          words={result.words}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  placeholder: {
    minHeight: CHART_HEIGHT,
    justifyContent: 'center',
    gap: spacing.sm,
  },
  waveforms: { gap: 6 },
});
