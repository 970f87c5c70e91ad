import { join } from 'node:path';
import { build } from 'vite';

export const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
export const PAGES_DIRECTORY = join(PROJECT_DIRECTORY, 'build/e2e');

/** Builds the clinician view and, under /preview/, the phone preview, for the real server to serve. */
export default async function buildPages() {
  const buildPage = (configFile, base) =>
    build({
      base,
      build: { minify: false, outDir: join(PAGES_DIRECTORY, base), reportCompressedSize: false },
      configFile: join(PROJECT_DIRECTORY, configFile),
      logLevel: 'error',
    });

  await buildPage('web/vite.config.mjs', '/');
  await buildPage('dev/preview/vite.config.mjs', '/preview/');
}
