/** Verifies what can be verified about the phone builds without the Android SDK or Xcode. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { androidChecks } from './native/androidChecks';
import { bundleChecks } from './native/bundleChecks';
import type { Checks } from './native/Checks';
import { iosChecks } from './native/iosChecks';
import { linkingChecks } from './native/linkingChecks';

const CHECK_GROUPS: Record<string, Checks> = {
  android: androidChecks,
  ios: iosChecks,
  linking: linkingChecks,
  bundles: bundleChecks,
};

async function runChecks(groupName: string, outputDirectory: string) {
  console.log(groupName);
  for (const [name, check] of Object.entries(CHECK_GROUPS[groupName])) {
    try {
      const detail = await check(outputDirectory);
      console.log(`  ✓ ${name}${detail ? `: ${detail}` : ''}`);
    } catch (error) {
      console.error(`  ✗ ${name}\n${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

async function runGroups(groupNames: string[]) {
  const unknownName = groupNames.find(name => !(name in CHECK_GROUPS));
  if (unknownName) {
    console.error(`group "${unknownName}" is not one of: ${Object.keys(CHECK_GROUPS).join(', ')}`);
    process.exitCode = 2;
    return;
  }

  const outputDirectory = mkdtempSync(join(tmpdir(), 'manzil-native-'));
  for (const groupName of groupNames) {
    await runChecks(groupName, outputDirectory);
  }
  rmSync(outputDirectory, { recursive: true });
}

const requestedGroupNames = process.argv.slice(2);
void runGroups(requestedGroupNames.length > 0 ? requestedGroupNames : Object.keys(CHECK_GROUPS));
