import { splitScriptRuns } from './scripts';

it('splits mixed text between words', () => {
  expect(splitScriptRuns('L. B. Nagar کی طرف')).toEqual([
    { script: 'latin', text: 'L. B. Nagar ' },
    { script: 'arabic', text: 'کی طرف' },
  ]);
});

it('keeps a number and its Telugu suffix in one run', () => {
  expect(splitScriptRuns('06:00కి')).toEqual([{ script: 'telugu', text: '06:00కి' }]);
});
