/** A word, or on iOS sometimes several. Times count from the start of the file. */
export interface RecognizedSegment {
  text: string;
  startMs: number;
  /** Null on Android, which reports no end times. */
  durationMs: number | null;
  /** From 0 to 1, or null when the recognizer reports none. */
  confidence: number | null;
}

/** One callback of the platform recognizer, unfiltered. */
export interface RecognitionResult {
  text: string;
  /** Empty when the recognizer reports no timings, as on Android 13. */
  segments: RecognizedSegment[];
  /** True for a final result and for one that ends an utterance; false for a partial result. */
  isComplete: boolean;
}

export type TranscriberErrorCode =
  | 'unavailable'
  | 'permission_denied'
  | 'dictation_disabled'
  | 'failed';

export class TranscriberError extends Error {
  constructor(readonly code: TranscriberErrorCode, message: string) {
    super(message);
  }
}

export interface Transcriber {
  /**
   * Asks for permission if needed. Rejects with a TranscriberError when
   * on-device English recognition cannot run.
   */
  prepareRecognition(): Promise<void>;
  /**
   * Recognizes a 16 kHz mono 16-bit WAV file of at most 50 s, with a 44-byte
   * header, on the device. Resolves with the results in arrival order, and
   * with none when there is no speech. Rejects with a TranscriberError.
   */
  transcribeFile(path: string): Promise<RecognitionResult[]>;
  /** Ends the running transcribeFile call, if any, which then rejects. */
  cancelTranscription(): void;
}

export interface Voice {
  id: string;
  /** Display name, such as "Samantha". */
  name: string;
  /** BCP 47 tag, such as "en-US". */
  locale: string;
}

export interface Tts {
  /** Returns the installed English voices that need no network, best first. */
  listVoices(): Promise<Voice[]>;
  /** Writes a WAV file. `rate` is a multiple of the voice's normal speed, from 0.5 to 1.25. */
  synthesizeSpeech(
    text: string,
    voiceId: string,
    rate: number,
    outputPath: string,
  ): Promise<void>;
}

export interface Dictionary {
  /** False when the system is known to need a download before it can define `term`. */
  canDefineOffline(term: string): Promise<boolean>;
  /** Resolves with "unavailable" when the phone has no dictionary app. */
  openDefinition(term: string): Promise<'opened' | 'unavailable'>;
}
