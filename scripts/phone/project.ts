import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/phone');
export const MODULE_DIRECTORY = 'modules/sayback-native';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** A relative path counts from the project root. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readText(...segments: string[]): string {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** Returns the absolute paths under `directory` that end in `suffix`, at any depth. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(name => name.endsWith(suffix))
    .map(name => resolvePath(directory, name))
    .sort();
}

/** Returns the first capture group of every match. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns the standard output, and throws with all output when the command fails. */
export function runCommand(
  command: string,
  args: string[],
  cwd = PROJECT_ROOT,
): string {
  // Metro and codegen keep their caches and scratch files in TMPDIR.
  const temporaryDirectory = path.join(OUTPUT_DIRECTORY, 'tmp');
  mkdirSync(temporaryDirectory, { recursive: true });
  const result = spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, TMPDIR: temporaryDirectory },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (result.status !== 0) {
    const output = result.error?.message ?? result.stdout + result.stderr;
    throw new Error(`${command} ${args.join(' ')} failed:\n${output}`);
  }
  return result.stdout;
}

export function runReactNative(args: string[]): string {
  return runCommand(resolvePath('node_modules/.bin/react-native'), args);
}
