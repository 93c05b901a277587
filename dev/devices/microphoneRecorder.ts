import { ANALYSIS_SAMPLE_RATE } from '../../src/types/audio';
import type { Recorder } from '../../src/types/audioDevices';
import {
  createCaptureFile,
  encodeCapturedSamples,
  finalizeCaptureFile,
} from '../../test/fakes/captureFile';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import processorUrl from './captureProcessor.js?url';

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function createMicrophoneRecorder(fileSystem: FakeFileSystem): Recorder {
  let stopCapture: (() => Promise<void>) | null = null;

  return {
    async requestPermission() {
      try {
        closeMicrophone(await openMicrophone());
        return 'granted';
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') {
          return 'denied';
        }
        throw error;
      }
    },

    async startRecording(path, listener) {
      await createCaptureFile(fileSystem, path);
      const context = new AudioContext({ sampleRate: ANALYSIS_SAMPLE_RATE });
      await context.audioWorklet.addModule(processorUrl);
      const node = new AudioWorkletNode(context, 'capture', {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      node.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
        try {
          fileSystem.appendBytes(path, encodeCapturedSamples(data));
        } catch (error) {
          node.port.onmessage = null;
          listener.onError(error as Error);
          return;
        }
        listener.onSamples(data);
      };
      const stream = await openMicrophone();
      stream.getAudioTracks()[0].onended = () => listener.onInterruption();
      context.createMediaStreamSource(stream).connect(node);

      stopCapture = async () => {
        node.port.onmessage = null;
        closeMicrophone(stream);
        await context.close();
        await finalizeCaptureFile(fileSystem, path);
      };
    },

    async stopRecording() {
      const stop = stopCapture;
      stopCapture = null;
      await stop?.();
    },
  };
}
