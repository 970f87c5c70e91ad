// Runs the steps of a phone release build that need neither the Android SDK nor Xcode.
import { rm } from 'node:fs/promises';

import { checkAutolinking, checkCodeGeneration } from './phone-build/native-modules.mjs';
import { OUTPUT_DIRECTORY, PLATFORMS } from './phone-build/project.mjs';
import { checkReleaseBundle } from './phone-build/release-bundle.mjs';

async function reportResult(checkName, resultPromise) {
  try {
    console.log(`PASS ${checkName}: ${await resultPromise}`);
  } catch (error) {
    console.error(`FAIL ${checkName}: ${error.message}`);
    process.exitCode = 1;
  }
}

await rm(OUTPUT_DIRECTORY, { force: true, recursive: true });
await reportResult('autolinking', checkAutolinking());
await Promise.all(
  PLATFORMS.map(async (platform) => {
    await reportResult(`${platform} code generation`, checkCodeGeneration(platform));
    await reportResult(`${platform} release bundle`, checkReleaseBundle(platform));
  }),
);
