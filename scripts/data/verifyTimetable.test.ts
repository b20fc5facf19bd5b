import {
  appendRows,
  buildTestDocument,
  replaceInFile,
  writeInput,
} from '../../test/fixtures/importerInput';
import { readFeed } from './gtfs/readFeed';
import { verifyTimetable } from './verifyTimetable';

const DATES_HEADER = 'service_id,date,exception_type\n';

function verifyFiles(feedFiles, documentFiles) {
  return verifyTimetable(readFeed(writeInput(feedFiles)), buildTestDocument(documentFiles));
}

it.each([
  ['a weekly calendar', {}],
  ['exception dates', { 'calendar_dates.txt': `${DATES_HEADER}WK,20270126,2\nWK,20270307,1` }],
  ['dates only', { 'calendar.txt': null, 'calendar_dates.txt': `${DATES_HEADER}WK,20270105,1` }],
])('finds every stop time of a feed with %s in its own document', (_, files) => {
  expect(verifyFiles(files, files)).toMatchObject({ stopTimeCount: 10, mismatches: [] });
});

it('reports both sides of an arrival that differs by one second', () => {
  const { mismatches } = verifyFiles(replaceInFile('stop_times.txt', '06:02:00', '06:02:01'), {});

  expect(mismatches.slice(0, 2)).toEqual([
    '2027-01-04 only in the feed: RED direction 0 from A at 06:00:00: B 06:02:01-06:02:20, platform 1',
    '2027-01-04 only in the app: RED direction 0 from A at 06:00:00: B 06:02:00-06:02:20, platform 1',
  ]);
});

it('reports another platform', () => {
  const { mismatches } = verifyFiles(replaceInFile('stop_times.txt', 'B1', 'B2'), {});

  expect(mismatches[0]).toMatch(/only in the feed: .* platform 2$/);
});

it('reports a train that only the app has', () => {
  const { mismatches } = verifyFiles(
    {},
    {
      ...appendRows('trips.txt', 'extra,GREEN,WK,0,green'),
      ...appendRows(
        'stop_times.txt',
        'extra,1,C9,09:00:00,09:00:00,0',
        'extra,2,E1,09:02:00,09:02:00,1100',
      ),
    },
  );

  expect(mismatches[0]).toMatch('only in the app: GREEN direction 0 from D at 09:00:00');
});

it('reports trains on a date that the feed removes', () => {
  const { mismatches } = verifyFiles({ 'calendar_dates.txt': `${DATES_HEADER}WK,20270615,2` }, {});

  expect(mismatches[0]).toMatch(/^2027-06-15 only in the app/);
});
