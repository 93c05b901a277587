declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakWorker {
    get_samplerate(): number;
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    /** Calls `onSamples` synchronously. Returning true from it cancels the synthesis. */
    synthesize(text: string, onSamples: (samples: Int16Array) => boolean): void;
  }

  export default function createModule(): Promise<{
    eSpeakNGWorker: new () => EspeakWorker;
  }>;
}
