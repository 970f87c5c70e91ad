import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'];
export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/phone');
export const REACT_NATIVE_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('react-native/package.json'));

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const execFileAsync = promisify(execFile);

export async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Runs `executable` in the project directory and returns its stdout. A failure's message includes stdout and stderr. */
export async function runCommand(executable, args, environment = {}) {
  try {
    const { stdout } = await execFileAsync(executable, args, {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...environment },
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`.trim(), { cause: error });
  }
}

export function runReactNativeCli(args, environment) {
  return runCommand(process.execPath, [path.join(REACT_NATIVE_DIRECTORY, 'cli.js'), ...args], environment);
}
