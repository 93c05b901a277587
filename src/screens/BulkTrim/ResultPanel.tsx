import CircleCheck from 'lucide-react-native/icons/circle-check';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import type { BulkTrimResult } from '../../services/trim/bulkTrim';
import { formatCount } from '../../text/labels';
import { Button } from '../../ui/Button';
import { SilencePanel } from './SilencePanel';

interface ResultPanelProps {
  result: BulkTrimResult;
  onDone(): void;
}

export function ResultPanel({
  result: { trimmedCount, silenceMs, freedBytes },
  onDone,
}: ResultPanelProps): ReactElement {
  return (
    <SilencePanel
      icon={CircleCheck}
      iconColor={trimmedCount > 0 ? 'success' : 'secondaryText'}
      title={`Trimmed ${formatCount(trimmedCount, 'recording')}`}
      silenceMs={silenceMs}
      caption={
        freedBytes > 0
          ? `of silence removed · ${prettyBytes(freedBytes)} freed`
          : 'of silence removed'
      }
    >
      <Button label="Done" onPress={onDone} />
    </SilencePanel>
  );
}
