import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { createStore } from 'zustand';
import { useBusyAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import {
  importFiles,
  type ImportKind,
  type ImportResult,
} from '../../../services/importing';
import { formatCount } from '../../../text/labels';
import type { PickedFile } from '../../../types/fileDevices';
import { Button } from '../../../ui/Button';
import { useOverlays } from '../../../ui/overlays';
import { selectItem, useSelectionStore } from '../topicSelection';
import { ImportProgressSheet } from './ImportProgressSheet';
import { ImportResultsSheet } from './ImportResultsSheet';

interface ImportButtonProps {
  topicId: string;
  kind: ImportKind;
}

export function ImportButton({
  topicId,
  kind,
}: ImportButtonProps): ReactElement {
  const services = useServices();
  const { notices, devices, playback, recording } = services;
  const selectionStore = useSelectionStore();
  const { openOverlay, closeOverlay } = useOverlays();
  const { isBusy, runAction } = useBusyAction();
  const isRecording = kind === 'recording';

  function importWithProgress(
    pickedFiles: PickedFile[],
  ): Promise<ImportResult[]> {
    const controller = new AbortController();
    const finishedCountStore = createStore(() => 0);
    if (pickedFiles.length > 1) {
      openOverlay(
        <ImportProgressSheet
          fileCount={pickedFiles.length}
          finishedCountStore={finishedCountStore}
          onCancel={() => controller.abort()}
        />,
        { isDismissible: false },
      );
    }
    return importFiles(services, topicId, kind, pickedFiles, {
      signal: controller.signal,
      onProgress: count => finishedCountStore.setState(count),
    });
  }

  async function pickAndImport(): Promise<void> {
    playback.stop();
    recording.stopRecording('stopped');
    const pickedFiles = await devices.filePicker.pickAudioFiles();
    const results = await importWithProgress(pickedFiles);
    const lastItemId = results.findLast(({ itemId }) => itemId)?.itemId;
    const errorMessage = results.find(({ itemId }) => !itemId)?.errorMessage;
    if (lastItemId) {
      const tab = isRecording ? 'recordings' : 'exemplars';
      selectItem(selectionStore, tab, lastItemId);
    }
    if (errorMessage && results.length === 1) {
      notices.showNotice({ kind: 'error', message: errorMessage });
    } else if (errorMessage) {
      openOverlay(<ImportResultsSheet results={results} />);
    } else if (lastItemId) {
      if (results.length > 1) {
        closeOverlay();
      }
      notices.showInfo(`Imported ${formatCount(results.length, 'file')}`);
    }
  }

  return (
    <Button
      label={isRecording ? 'Import' : 'Import file'}
      icon={isRecording ? FilePlus : undefined}
      size="small"
      variant="secondary"
      isLoading={isBusy}
      onPress={() => runAction(pickAndImport(), 'Could not open the files')}
    />
  );
}
