import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollPage } from '../../ui/ScrollPage';
import { OutcomeBanners } from './OutcomeBanners';
import { PreviewPanel } from './PreviewPanel';
import { ProgressPanel } from './ProgressPanel';
import { ResultPanel } from './ResultPanel';
import { TrimExplanation } from './TrimExplanation';
import { useBulkTrim } from './useBulkTrim';

export function BulkTrimScreen({
  navigation,
}: ScreenProps<'BulkTrim'>): ReactElement {
  const { state, startMeasuring, startTrimming, cancelPhase } = useBulkTrim();
  return (
    <Screen>
      <ScreenHeader title="Bulk trim" onExit={navigation.goBack} />
      <ScrollPage>
        {'progress' in state && (
          <ProgressPanel {...state} onCancel={cancelPhase} />
        )}
        {state.phase === 'preview' && (
          <>
            <PreviewPanel
              plan={state.plan}
              onTrim={() => startTrimming(state.plan)}
              onDone={navigation.goBack}
            />
            <OutcomeBanners outcome={state.plan} onRestart={startMeasuring} />
          </>
        )}
        {state.phase === 'result' && (
          <>
            <ResultPanel result={state.result} onDone={navigation.goBack} />
            <OutcomeBanners outcome={state.result} onRestart={startMeasuring} />
          </>
        )}
        <TrimExplanation />
      </ScrollPage>
    </Screen>
  );
}
