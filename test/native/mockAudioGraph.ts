/** The output side of the react-native-audio-api mock. */
const STRETCHER_DROPPED_SECONDS = 0.045;

export const mockSystem = {
  category: 'playback',
  options: [] as string[],
  isActive: false,
  isObserving: false,
  sources: [] as MockQueueSource[],
  contexts: [] as AudioContext[],
};

export class MockBuffer {
  private readonly channels: Float32Array[];

  constructor(
    readonly numberOfChannels: number,
    readonly length: number,
    readonly sampleRate: number,
  ) {
    if (length <= 0) {
      throw new Error(`length (${length}) must be positive`);
    }
    this.channels = Array.from(
      { length: numberOfChannels },
      () => new Float32Array(length),
    );
  }

  getChannelData(channel: number): Float32Array {
    return this.channels[channel];
  }
}

class MockNode {
  output: MockNode | null = null;
  readonly gain = { value: 1 };
  readonly pan = { value: 0 };

  connect(node: MockNode): MockNode {
    this.output = node;
    return node;
  }
}

export class MockQueueSource extends MockNode {
  readonly playbackRate = { value: 1 };
  onBufferEnded: (() => void) | null = null;
  queue: MockBuffer[] = [];
  startTime: number | null = null;
  /** The iOS category and Android focus under which the source started. */
  startSession = {};
  isStopped = false;
  /** The library never frees a source that is empty when it stops. */
  isFreed = false;
  private playedSamples: number[] = [];

  constructor(readonly context: AudioContext, readonly isStretched: boolean) {
    super();
    mockSystem.sources.push(this);
  }

  enqueueBuffer(buffer: MockBuffer): void {
    if (buffer.sampleRate !== this.context.sampleRate) {
      throw new Error('The source does not resample, so the pitch would shift');
    }
    this.queue.push(buffer);
  }

  start(when: number, offset = -1): void {
    if (offset < 0) {
      throw new RangeError(`offset (${offset}) must not be negative`);
    }
    const { category, isActive, isObserving } = mockSystem;
    this.startSession = { category, isActive, isObserving };
    this.startTime = when;
  }

  stop(): void {
    this.isStopped = true;
    this.isFreed = this.queue.length > 0;
    this.queue = [];
  }

  /** Returns false when there is nothing to render. */
  renderNextBuffer(): boolean {
    const buffer = this.context.isRunning ? this.queue.shift() : undefined;
    if (!buffer) {
      return false;
    }
    this.playedSamples = this.playedSamples.concat([
      ...buffer.getChannelData(0),
    ]);
    this.onBufferEnded?.();
    return true;
  }

  /** Returns the samples that reached the speaker, without trailing zeros. */
  getHeardSamples(): number[] {
    const droppedCount = this.isStretched
      ? STRETCHER_DROPPED_SECONDS * this.context.sampleRate
      : 0;
    const heard = this.playedSamples.slice(
      0,
      this.playedSamples.length - droppedCount,
    );
    return heard.slice(0, heard.findLastIndex(sample => sample !== 0) + 1);
  }
}

export class AudioContext {
  readonly sampleRate: number;
  readonly destination = new MockNode();
  currentTime = 10;
  isRunning = false;

  constructor(options: { sampleRate: number }) {
    this.sampleRate = options.sampleRate;
    mockSystem.contexts.push(this);
  }

  async resume(): Promise<void> {
    this.isRunning = true;
  }

  async suspend(): Promise<void> {
    this.isRunning = false;
  }

  createBuffer(channelCount: number, length: number, rate: number): MockBuffer {
    return new MockBuffer(channelCount, length, rate);
  }

  createBufferQueueSource(options: { pitchCorrection: boolean }): MockNode {
    return new MockQueueSource(this, options.pitchCorrection);
  }

  createGain(): MockNode {
    return new MockNode();
  }

  createStereoPanner(): MockNode {
    return new MockNode();
  }
}
