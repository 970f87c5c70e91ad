import { existsSync, readdirSync } from 'node:fs';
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

const GRADLE_BUILD_FILES = ['android/build.gradle', 'android/build.gradle.kts'];

function hasNativeCode(packageName) {
  const packageDirectory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
  return (
    GRADLE_BUILD_FILES.some((fileName) => existsSync(path.join(packageDirectory, fileName))) ||
    readdirSync(packageDirectory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

export async function checkAutolinking() {
  const { dependencies } = await readJson(path.join(PROJECT_DIRECTORY, 'package.json'));
  const nativePackages = Object.keys(dependencies).filter((name) => name !== 'react-native' && hasNativeCode(name));
  const { dependencies: linkedPackages } = JSON.parse(await runReactNativeCli(['config']));

  const missingLinks = PLATFORMS.flatMap((platform) =>
    nativePackages.filter((name) => !linkedPackages[name]?.platforms[platform]).map((name) => `${name} (${platform})`),
  );
  if (missingLinks.length > 0) {
    throw new Error(`Native dependencies are not autolinked: ${missingLinks.join(', ')}`);
  }
  return `${nativePackages.length} native dependencies on ${PLATFORMS.join(' and ')}`;
}

export async function checkCodeGeneration(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  await runCommand(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, 'scripts/generate-codegen-artifacts.js'),
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Without this flag, React Native's own artifacts are written to node_modules.
    '--forceOutputPath',
  ]);

  const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true });
  const headerCount = entries.filter((entry) => entry.name.endsWith('.h')).length;
  if (headerCount === 0) {
    throw new Error(`Code generation wrote no header file to ${outputDirectory}.`);
  }
  return `${headerCount} header files`;
}
