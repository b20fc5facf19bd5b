import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { Checks } from './Checks';
import { readJson } from './projectFiles';
import { runCommand, runReactNativeCli } from './runCommand';

const MAX_BYTECODE_BYTES = 6_000_000;
const NON_RELEASE_MODULE = /^(dev|e2e|scripts|test)[/\\]|^src.*\.test\.tsx?$/;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles index.js with the options of a release build, and returns the bundled modules. */
function buildBundle(platform: string, bundleFile: string): string[] {
  const sourceMapFile = `${bundleFile}.map`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);
  return readJson<{ sources: string[] }>(sourceMapFile).sources.map(file => relative('.', file));
}

/** Compiles with the flags of a release build, and returns the size of the bytecode in bytes. */
function compileBytecode(bundleFile: string): number {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  const bytecodeFile = `${bundleFile}.hbc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(hermesc, [...flags, '-out', bytecodeFile, bundleFile]);
  return statSync(bytecodeFile).size;
}

function checkReleaseBundle(platform: string, outputDirectory: string): string {
  const bundleFile = join(outputDirectory, `${platform}.bundle`);
  const modules = buildBundle(platform, bundleFile);
  assert.ok(modules.includes('index.js'), 'the source map does not list index.js');
  assert.deepEqual(
    modules.filter(file => NON_RELEASE_MODULE.test(file)),
    [],
  );

  const byteCount = compileBytecode(bundleFile);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `the bytecode has ${byteCount} bytes, above the limit of ${MAX_BYTECODE_BYTES}`,
  );
  return `${(byteCount / 1_000_000).toFixed(2)} MB of bytecode, ${modules.length} modules`;
}

export const bundleChecks: Checks = {
  'the Android release compiles and holds no development module': outputDirectory =>
    checkReleaseBundle('android', outputDirectory),
  'the iOS release compiles and holds no development module': outputDirectory =>
    checkReleaseBundle('ios', outputDirectory),
};
