import { fork } from 'node:child_process';
import { join } from 'node:path';

/**
 * Builds the preview, serves it on a free port and sets PREVIEW_URL for
 * openPreview. The server stops when this process exits. When PREVIEW_URL is
 * already set, for example to a running `npm run dev`, that server is used.
 */
export async function startPreview(): Promise<void> {
  process.env.PREVIEW_URL ??= await new Promise<string>((resolve, reject) => {
    const server = fork(join(__dirname, 'servePreview.mjs'), {
      execArgv: [],
      env: { ...process.env, NODE_ENV: 'production' },
    });
    server.once('exit', exitCode =>
      reject(new Error(`The preview build exited with code ${exitCode}`)),
    );
    server.once('message', url => {
      server.unref();
      server.channel?.unref();
      resolve(String(url));
    });
  });
}
