import { createFakeDeviceService } from '../../../dev/fakes/createFakeDeviceService';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import storedSettings from '../../../test/fixtures/storage/settings.v1.json';
import { createSettingsStore } from './createSettingsStore';

async function loadSettings({ stored, locale = 'en-IN' }) {
  const storage = createFakeStorage(stored && { 'manzil.settings': JSON.stringify(stored) });
  const store = createSettingsStore({ storage, device: createFakeDeviceService({ locale }) });
  await store.synchronize();
  return store.getState().value;
}

it('opens format version 1', async () => {
  expect(await loadSettings({ stored: storedSettings })).toEqual({
    uiLanguage: 'ur',
    stationScript: 'hi',
    mapLabels: 'both',
    mapLayers: { rail: false, areas: true, busStops: true },
    appearance: 'dark',
    chosenStationId: 'MYP',
  });
});

it.each([
  ['te-IN', 'te', 'te'],
  ['ur_PK', 'ur', 'en'],
  ['hi-IN', 'en', 'en'],
])('starts a %s phone in language %s with script %s', async (locale, uiLanguage, stationScript) => {
  expect(await loadSettings({ locale })).toMatchObject({ uiLanguage, stationScript });
});

it('keeps the valid fields beside an invalid one', async () => {
  const stored = { version: 1, data: { ...storedSettings.data, appearance: 'sepia' } };

  expect(await loadSettings({ stored })).toMatchObject({ uiLanguage: 'ur', appearance: 'system' });
});
