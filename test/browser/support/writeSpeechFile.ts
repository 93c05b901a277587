// Child process of createSpeechFile. eSpeak is an ES module, which Jest cannot load.
import { writeFileSync } from 'node:fs';
import { synthesizeReading } from '../../../dev/devices/synthesizer';
import { createAudioBytes } from '../../fixtures/audio';

const [outputPath, text] = process.argv.slice(2);

synthesizeReading(text).then(samples =>
  writeFileSync(outputPath, createAudioBytes(samples, 'wav')),
);
