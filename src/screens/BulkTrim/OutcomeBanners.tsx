import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { DISK_FULL_MESSAGE } from '../../services/errors';
import type { BulkOutcome } from '../../services/trim/bulkTrim';
import { formatCount } from '../../text/labels';
import { Banner } from '../../ui/Banner';
import { formatProgress } from './formatProgress';

interface OutcomeBannersProps {
  outcome: BulkOutcome;
  onRestart(): void;
}

/** Says why a phase ended early, and how many files it skipped. */
export function OutcomeBanners({
  outcome,
  onRestart,
}: OutcomeBannersProps): ReactElement {
  const { status, failedCount } = outcome;
  const stopMessage = `Stopped after ${formatProgress(outcome)}.`;
  const actions = [{ label: 'Check again', onPress: onRestart }];
  return (
    <>
      {status === 'cancelled' && (
        <Banner icon={Info} message={stopMessage} actions={actions} />
      )}
      {status === 'disk_full' && (
        <Banner
          tone="error"
          icon={CircleAlert}
          message={`${DISK_FULL_MESSAGE}. ${stopMessage} Free some space to go on.`}
          actions={actions}
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="error"
          icon={CircleAlert}
          message={`Skipped ${formatCount(
            failedCount,
            'recording',
          )} that could not be read.`}
        />
      )}
    </>
  );
}
