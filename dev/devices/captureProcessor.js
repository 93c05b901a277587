/* global AudioWorkletProcessor, registerProcessor, sampleRate */

const BUFFERS_PER_SECOND = 20;

/** Posts its mono input to the main thread in 50 ms buffers. */
class CaptureProcessor extends AudioWorkletProcessor {
  buffer = new Float32Array(sampleRate / BUFFERS_PER_SECOND);
  sampleCount = 0;

  process([[samples = []]]) {
    for (const sample of samples) {
      this.buffer[this.sampleCount++] = sample;
      if (this.sampleCount === this.buffer.length) {
        this.port.postMessage(this.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
