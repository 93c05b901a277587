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
  restoreSource(source: RestoreSource): void;
  restorePickedFile(): void;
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

  function restoreSource(source: RestoreSource): void {
    showProgress('Opening the backup');
    backup.restoreBackup(source, askForMode).then(
      result => (result ? openOverlay(renderResult(result)) : closeOverlay()),
      error => openOverlay(renderFailure(error)),
    );
  }

  function restorePickedFile(): void {
    devices.filePicker.pickArchive().then(
      pickedFile => pickedFile && restoreSource(pickedFile),
      error => notices.showError(error, 'Could not open the file'),
    );
  }

  return { restoreSource, restorePickedFile };
}
