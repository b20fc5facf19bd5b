import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import type { Checks } from './Checks';
import { APPLICATION_ID, assertExists, readJson } from './projectFiles';
import { runReactNativeCli } from './runCommand';

interface CliConfig {
  project: { android: { applicationId: string } };
  dependencies: Record<string, { platforms: { android: object | null; ios: object | null } }>;
}

/** Returns the app's dependencies that contain native code. */
function getNativeLibraries(): string[] {
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  return Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`));
}

function getCodegenName(library: string): string | undefined {
  const file = `node_modules/${library}/package.json`;
  return readJson<{ codegenConfig?: { name: string } }>(file).codegenConfig?.name;
}

export const linkingChecks: Checks = {
  'every native library autolinks on both platforms'() {
    const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
    const linkedLibraries = Object.entries(config.dependencies)
      .filter(([, { platforms }]) => platforms.android && platforms.ios)
      .map(([name]) => name);
    assert.equal(config.project.android.applicationId, APPLICATION_ID);
    assert.deepEqual(linkedLibraries.sort(), getNativeLibraries().sort());
    return `${linkedLibraries.length} libraries`;
  },

  'codegen generates every specification for both platforms'(outputDirectory) {
    runReactNativeCli(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
    const names = getNativeLibraries().flatMap(library => getCodegenName(library) ?? []);
    for (const name of names) {
      assertExists(`${outputDirectory}/android/app/build/generated/source/codegen/jni/${name}.h`);
      assertExists(`${outputDirectory}/build/generated/ios/ReactCodegen/${name}`);
    }
    return `${names.length} specifications`;
  },
};
