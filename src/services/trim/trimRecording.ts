import { formatDuration } from '../../text/labels';
import type { Recording } from '../../types/records';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { applyTrim, revertTrim, type AppliedTrim } from './applyTrim';
import { measureSilence, type SkipReason } from './measureSilence';

/** Long enough to hear a trimmed take before deciding. */
const UNDO_NOTICE_MS = 10 * 1000;
/** The notice takes a press until it has animated out. */
const UNDO_TIMEOUT_MS = UNDO_NOTICE_MS + 2000;

const SKIP_MESSAGES: Record<SkipReason, string> = {
  no_silence: 'No silence to trim',
  no_speech: 'No speech found, so nothing was trimmed',
  too_short: 'Too little would be left, so nothing was trimmed',
};

async function undoTrim(
  context: ServiceContext,
  trim: AppliedTrim,
): Promise<void> {
  const { store, notices } = context;
  // The offer may expire before the commit.
  const resumeCleanup = store.suspendCleanup();
  try {
    const isReverted = await revertTrim(context, trim);
    notices.showInfo(
      isReverted ? 'Trim undone' : 'This take has changed since the trim',
    );
  } catch (error) {
    notices.showError(error, 'Could not undo the trim');
  }
  await resumeCleanup();
}

function offerUndo(context: ServiceContext, trim: AppliedTrim): void {
  const { store, devices, notices } = context;
  const resumeCleanup = store.suspendCleanup();
  let isAvailable = true;

  function endOffer(): void {
    isAvailable = false;
    resumeCleanup();
  }

  devices.timer.startTimeout(endOffer, UNDO_TIMEOUT_MS);
  const removedMs = trim.before.recording.durationMs - trim.after.durationMs;
  notices.showNotice({
    kind: 'info',
    message: `Removed ${formatDuration(removedMs)} of silence`,
    durationMs: UNDO_NOTICE_MS,
    action: {
      label: 'Undo',
      onPress() {
        if (isAvailable) {
          undoTrim(context, trim);
          endOffer();
        }
      },
    },
  });
}

/** Trims `recording` and shows a notice: the time removed with an Undo action, or why nothing was trimmed. */
export async function trimWithUndo(
  context: ServiceContext,
  recording: Recording,
): Promise<void> {
  const measurement = await measureSilence(context, recording);
  if (measurement.status !== 'trimmable') {
    context.notices.showInfo(SKIP_MESSAGES[measurement.status]);
    return;
  }
  // Otherwise the commit would delete the original file.
  const resumeCleanup = context.store.suspendCleanup();
  try {
    const trim = await applyTrim(context, recording, measurement.keptRange);
    if (!trim) {
      throw new UserError('This take has changed, so it was not trimmed');
    }
    offerUndo(context, trim);
  } finally {
    await resumeCleanup();
  }
}
