import type {
  FilePicker,
  FileSystem,
  PickedFile,
} from '../../src/types/fileDevices';
import { createPickedFile } from '../../test/fakes/filePicker';

function showFileInput(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  function readFiles(files: File[]): Promise<PickedFile[]> {
    return Promise.all(
      files.map(async file =>
        createPickedFile(fileSystem, {
          name: file.name,
          bytes: new Uint8Array(await file.arrayBuffer()),
        }),
      ),
    );
  }

  return {
    pickAudioFiles: async () => readFiles(await showFileInput('audio/*', true)),

    async pickArchive() {
      const [archive] = await readFiles(await showFileInput('.zip', false));
      return archive ?? null;
    },
  };
}
