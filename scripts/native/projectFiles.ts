import { XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const APPLICATION_ID = 'app.manzil.metro';
export const URL_SCHEME = 'manzil';

export function readText(file: string): string {
  return readFileSync(file, 'utf8');
}

export function readJson<Content>(file: string): Content {
  return JSON.parse(readText(file));
}

export function getAppName(): string {
  return readJson<{ name: string }>('app.json').name;
}

export function getAppVersion(): string {
  return readJson<{ version: string }>('package.json').version;
}

/** Returns the paths that match `pattern` at any depth of `directory`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(file => join(directory, file))
    .filter(file => pattern.test(file));
}

export function assertExists(path: string) {
  assert.ok(existsSync(path), `${path} does not exist`);
}

export function assertContains(file: string, expectedText: string) {
  assert.ok(readText(file).includes(expectedText), `${file} does not contain: ${expectedText}`);
}

export function assertWellFormedXml(file: string) {
  const result = XMLValidator.validate(readText(file));
  if (result !== true) {
    assert.fail(`${file}:${result.err.line}: ${result.err.msg}`);
  }
}

export function assertTilesExist() {
  const tiles = findFiles('assets/tiles', /\d+.\d+.\d+\.pbf$/);
  assert.ok(tiles.length > 0, 'assets/tiles holds no {z}/{x}/{y}.pbf file');
}
