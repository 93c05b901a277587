// Child process of startPreview. Vite is an ES module, which Jest cannot load.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

const outputDirectory = mkdtempSync(join(tmpdir(), 'sayback-preview-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
process.on('disconnect', () => process.exit());

const config = {
  configFile: fileURLToPath(
    new URL('../../../dev/vite.config.mjs', import.meta.url),
  ),
  logLevel: 'error',
  build: { outDir: outputDirectory, reportCompressedSize: false },
  preview: { port: 0 },
};
await build(config);
const server = await preview(config);
process.send(server.resolvedUrls.local[0]);
