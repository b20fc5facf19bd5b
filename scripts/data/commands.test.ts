import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildTestDocument, replaceInFile, writeInput } from '../../test/fixtures/importerInput';
import { writeDocument } from './documentFile';

function runScript(name, ...args) {
  const scriptPath = join(__dirname, '..', name);
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    encoding: 'utf8',
  });
}

describe('data:build with a dangling ID', () => {
  const directory = writeInput({
    ...replaceInFile('stop_times.txt', 'B1', 'X1'),
    'out.json': 'old',
  });
  const outputPath = join(directory, 'out.json');
  let result;

  beforeAll(() => {
    result = runScript(
      'buildData.ts',
      '--gtfs',
      directory,
      '--geo',
      directory,
      '--output',
      outputPath,
    );
  });

  it('fails with one line and no stack trace', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: `${join(directory, 'stop_times.txt')}:3: stop_id "X1" matches no row of stops.txt\n`,
    });
  });

  it('leaves the old output intact', () => {
    expect(readFileSync(outputPath, 'utf8')).toBe('old');
  });
});

describe('data:verify', () => {
  function runVerify(feedFiles) {
    const directory = writeInput(feedFiles);
    const documentPath = join(directory, 'network.json');
    writeDocument(documentPath, buildTestDocument());
    return runScript('verifyData.ts', '--gtfs', directory, '--document', documentPath);
  }

  it('succeeds for the feed that the document was built from', () => {
    expect(runVerify({})).toMatchObject({
      status: 0,
      stdout: "All 10 stop times match the app's timetable on 14 dates\n",
    });
  });

  it('fails for another feed', () => {
    expect(runVerify(replaceInFile('stop_times.txt', '06:02:00', '06:02:01'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('differs from the feed'),
    });
  });
});

describe('writeDocument', () => {
  it('refuses a document that the app would not download', () => {
    const document = { ...buildTestDocument(), attributions: ['x'.repeat(1_000_000)] };

    expect(() => writeDocument(join(writeInput(), 'out.json'), document)).toThrow(
      'the limit is 1000000',
    );
  });

  it('leaves no temporary file when the rename fails', () => {
    const directory = writeInput();

    expect(() => writeDocument(directory, buildTestDocument())).toThrow('rename');
    expect(readdirSync(join(directory, '..')).filter(name => name.endsWith('.tmp'))).toEqual([]);
  });
});
