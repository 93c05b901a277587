import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import type { BulkTrimPlan } from '../../services/trim/bulkTrim';
import { formatCount } from '../../text/labels';
import { Button } from '../../ui/Button';
import { SilencePanel } from './SilencePanel';

interface PreviewPanelProps {
  plan: BulkTrimPlan;
  onTrim(): void;
  onDone(): void;
}

export function PreviewPanel({
  plan,
  onTrim,
  onDone,
}: PreviewPanelProps): ReactElement {
  if (plan.entries.length === 0) {
    const isComplete = plan.status === 'completed';
    return (
      <SilencePanel
        icon={isComplete ? CircleCheck : Info}
        iconColor={isComplete ? 'success' : 'secondaryText'}
        title={isComplete ? 'Nothing to trim' : 'Check stopped'}
        silenceMs={0}
        caption="of silence found"
      >
        <Button label="Done" onPress={onDone} />
      </SilencePanel>
    );
  }
  const countLabel = formatCount(plan.entries.length, 'recording');
  return (
    <SilencePanel
      icon={Scissors}
      title="Ready to trim"
      silenceMs={plan.silenceMs}
      caption={`of silence to remove from ${countLabel}`}
    >
      <Button label={`Trim ${countLabel}`} onPress={onTrim} />
    </SilencePanel>
  );
}
