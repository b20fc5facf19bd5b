import { act } from '@testing-library/react-native';
import { Text } from '../src/components/Text/Text';
import { flushPromises, renderApp } from './renderApp';

jest.mock('../src/components/Text/Text', () => {
  const original = jest.requireActual('../src/components/Text/Text');
  return { ...original, Text: jest.fn(original.Text) };
});

/** Returns the children of every `Text` that renders because of `causeChange`. */
async function getRenderedTexts(causeChange) {
  Text.mockClear();
  act(causeChange);
  await flushPromises();
  return Text.mock.calls.map(([props]) => props.children);
}

function renderPath(path, now = '2027-01-13T09:01:10') {
  return renderApp({ url: `manzil://${path}`, now });
}

it.each(['', 'trip/KUK/HTC', 'stations/AME', 'stations/AME/timetable', 'trip/KUK/HTC/live'])(
  'renders no text at /%s for a tick that changes nothing',
  async path => {
    const { clock } = (await renderPath(path)).services;

    expect(await getRenderedTexts(() => clock.advanceTime(1000))).toEqual([]);
  },
);

it('renders only the departure row whose minutes change', async () => {
  // The 09:02:04 to L. B. Nagar drops below a minute.
  const { clock } = (await renderPath('', '2027-01-13T09:01:04')).services;

  const texts = await getRenderedTexts(() => clock.advanceTime(1000));

  expect(texts).toEqual(['R', 'To L. B. Nagar', 'Platform 1', 'Now', 'then 5, 9']);
});

it.each(['', 'nearby', 'map'])('renders no text at /%s for a fix 10 m away', async path => {
  const { clock, location } = (await renderPath(path)).services;
  const fix = { lat: 17.4875, lon: 78.4134, accuracyMeters: 10, timestamp: clock.now() };

  expect(await getRenderedTexts(() => location.emitFix(fix))).toEqual([]);
});
