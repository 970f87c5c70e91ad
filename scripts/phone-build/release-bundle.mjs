import { mkdir, readFile, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  REACT_NATIVE_DIRECTORY,
  readJson,
  runCommand,
  runReactNativeCli,
} from './project.mjs';

const MAX_BYTECODE_BYTES = 7_500_000;
const API_BASE_URL = 'https://phone-build-check.invalid';
const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
// The platforms are bundled concurrently and share the cores.
const WORKER_COUNT = Math.max(1, Math.floor(os.availableParallelism() / PLATFORMS.length));

const formatMegabytes = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

async function buildBundle(platform, bundlePath) {
  await mkdir(path.dirname(bundlePath), { recursive: true });
  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--max-workers=${WORKER_COUNT}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { API_BASE_URL, NODE_ENV: 'production' },
  );
}

/** Accepts a flat source map or an index map with one section per module. */
function listSources(sourceMap) {
  return sourceMap.sections?.flatMap((section) => listSources(section.map)) ?? sourceMap.sources;
}

async function assertNoDevModules(bundlePath) {
  const devModules = listSources(await readJson(`${bundlePath}.map`))
    .map((source) => path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source)))
    .filter((source) => source.startsWith(`dev${path.sep}`));
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains modules from dev/: ${devModules.join(', ')}`);
  }
}

async function assertApiBaseUrlInlined(bundlePath) {
  if (!(await readFile(bundlePath)).includes(API_BASE_URL)) {
    throw new Error(`The release bundle does not contain the value of API_BASE_URL ("${API_BASE_URL}").`);
  }
}

/** Compiles with the flags of a native release build and returns the size of the bytecode in bytes. */
async function compileBytecode(bundlePath) {
  const manifestPath = createRequire(import.meta.url).resolve('hermes-compiler/package.json', {
    paths: [REACT_NATIVE_DIRECTORY],
  });
  const hermescPath = path.join(path.dirname(manifestPath), 'hermesc', HERMESC_PATHS[process.platform]);
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
  return (await stat(bytecodePath)).size;
}

export async function checkReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  await buildBundle(platform, bundlePath);
  await assertNoDevModules(bundlePath);
  await assertApiBaseUrlInlined(bundlePath);

  const bytecodeBytes = await compileBytecode(bundlePath);
  const { size: javaScriptBytes } = await stat(bundlePath);
  const summary = `${formatMegabytes(bytecodeBytes)} of bytecode from ${formatMegabytes(javaScriptBytes)} of JavaScript`;
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`${summary} exceeds the bytecode limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}.`);
  }
  return summary;
}
