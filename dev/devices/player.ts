import { encodeWav } from '../../src/audio/wav';
import type {
  AudioDecoder,
  Player,
  PlayerTrack,
} from '../../src/types/audioDevices';

const PLAYBACK_SAMPLE_RATE = 32000;

interface LoadedTrack {
  element: HTMLAudioElement;
  release(): void;
}

/** Plays through audio elements, because they preserve pitch at any speed. */
export function createBrowserPlayer(decoder: AudioDecoder): Player {
  let sharedContext: AudioContext | undefined;

  /** The element holds only the track's range, so it ends on the exact sample. */
  function loadTrack(
    context: AudioContext,
    { gain, pan }: PlayerTrack,
    samples: Float32Array,
    speed: number,
  ): LoadedTrack {
    const wav = encodeWav(samples, PLAYBACK_SAMPLE_RATE).slice();
    const url = URL.createObjectURL(new Blob([wav], { type: 'audio/wav' }));
    const element = new Audio(url);
    element.playbackRate = speed;
    const output = context
      .createMediaElementSource(element)
      .connect(new GainNode(context, { gain }))
      .connect(new StereoPannerNode(context, { pan }));
    output.connect(context.destination);
    return {
      element,
      release() {
        element.onended = null;
        element.pause();
        output.disconnect();
        URL.revokeObjectURL(url);
      },
    };
  }

  return {
    async playTracks(tracks, speed, listener) {
      const context = (sharedContext ??= new AudioContext());
      const ranges = await Promise.all(
        tracks.map(track =>
          decoder.decodeRange(track.path, track, PLAYBACK_SAMPLE_RATE),
        ),
      );
      await context.resume();
      const loadedTracks = tracks.map((track, index) =>
        loadTrack(context, track, ranges[index], speed),
      );
      const lengths = ranges.map(samples => samples.length);
      const longest = loadedTracks[lengths.indexOf(Math.max(...lengths))];
      const stop = (): void => loadedTracks.forEach(track => track.release());

      longest.element.onended = () => {
        stop();
        listener.onEnd();
      };
      try {
        await Promise.all(loadedTracks.map(({ element }) => element.play()));
      } catch (error) {
        stop();
        throw error;
      }
      return { stop, getElapsedMs: () => longest.element.currentTime * 1000 };
    },
  };
}
