import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { REFUSALS } from '../../services/backup/refusals';
import type {
  RestoreMode,
  RestoreResult,
  RestoreSource,
  RestoreSummary,
} from '../../services/backup/restoreBackup';
import { describeError } from '../../services/errors';
import { useOverlays } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { describeCounts } from './backupLabels';
import { OutcomeSheet } from './OutcomeSheet';
import { RestoreSummarySheet } from './RestoreSummarySheet';
import { TaskProgress } from './TaskProgress';

interface RestoreFlow {
  restoreSource(source: RestoreSource): Promise<void>;
  restorePickedFile(): Promise<void>;
}

function renderResult({ mode, counts }: RestoreResult): ReactElement {
  const records = describeCounts(counts);
  return mode === 'merge' ? (
    <OutcomeSheet
      isSuccessful
      title="Backup merged"
      message={`Added ${records ?? 'nothing new'}.`}
    />
  ) : (
    <OutcomeSheet
      isSuccessful
      title="Backup restored"
      message={`Your library now has ${records ?? 'no topics'}.`}
    />
  );
}

function renderFailure(error: unknown): ReactElement {
  const message = describeError(error, 'A file could not be read or written.');
  const advice =
    message === REFUSALS.newerVersion ? 'Update Sayback to restore it. ' : '';
  return (
    <OutcomeSheet
      isSuccessful={false}
      title="Could not restore"
      message={message}
      note={`${advice}Nothing was changed.`}
    />
  );
}

/** Shows the sheets of a restore in turn. They outlive the screen, which a restore may unmount. */
export function useRestoreFlow(): RestoreFlow {
  const { backup, devices, notices } = useServices();
  const { openOverlay, closeOverlay } = useOverlays();

  function showProgress(title: string): void {
    openOverlay(
      <Sheet
        title={title}
        message="Keep Sayback open until this is done."
        footer={<TaskProgress />}
      />,
      { isDismissible: false },
    );
  }

  async function askForMode(
    summary: RestoreSummary,
  ): Promise<RestoreMode | null> {
    const mode = await new Promise<RestoreMode | null>(resolve => {
      openOverlay(
        <RestoreSummarySheet summary={summary} onChoose={resolve} />,
      ).then(() => resolve(null));
    });
    if (mode) {
      showProgress(mode === 'merge' ? 'Merging' : 'Restoring');
    }
    return mode;
  }

  async function restoreSource(source: RestoreSource): Promise<void> {
    showProgress('Opening the backup');
    try {
      const result = await backup.restoreBackup(source, askForMode);
      await (result ? openOverlay(renderResult(result)) : closeOverlay());
    } catch (error) {
      await openOverlay(renderFailure(error));
    }
  }

  async function restorePickedFile(): Promise<void> {
    const pickedFile = await devices.filePicker
      .pickArchive()
      .catch(error => notices.showError(error, 'Could not open the file'));
    if (pickedFile) {
      await restoreSource(pickedFile);
    }
  }

  return { restoreSource, restorePickedFile };
}
