import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import { App } from '../../src/App';
import { isRightToLeftLanguage } from '../../src/i18n';
import { createStores, type Stores } from '../../src/stores/createStores';
import { createSettingsStore, type Settings } from '../../src/stores/settings/createSettingsStore';
import { createFakeDeviceService } from '../fakes/createFakeDeviceService';
import { createBrowserStorage } from './createBrowserStorage';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { applySystemSettings, loadFonts } from './emulatePhone';
import { PhoneFrame } from './PhoneFrame';
import { readScenario, type Scenario } from './scenario';

const MIN_FRAMED_WINDOW_WIDTH = 800;

/** Stores the settings that `scenario` names, and returns all the settings. */
async function storeScenarioSettings(scenario: Scenario): Promise<Settings> {
  const device = createFakeDeviceService({ locale: navigator.language });
  const settings = createSettingsStore({ storage: createBrowserStorage(), device });
  await settings.update(current => ({
    ...current,
    uiLanguage: scenario.language ?? current.uiLanguage,
    stationScript: scenario.stationScript ?? current.stationScript,
    mapLabels: scenario.mapLabels ?? current.mapLabels,
    appearance: scenario.theme ?? current.appearance,
  }));
  return settings.getState().value;
}

function Preview({ services, stores }: { services: PreviewServices; stores: Stores }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <PhoneFrame isFramed={isFramed} isRightToLeft={services.device.isRightToLeft()}>
      <App services={services} stores={stores} />
    </PhoneFrame>
  );
}

async function startPreview() {
  const { scenario, isNew } = readScenario();
  const { uiLanguage } = await storeScenarioSettings(isNew ? scenario : {});
  const isRightToLeft = isRightToLeftLanguage(uiLanguage);
  document.documentElement.lang = uiLanguage;
  applySystemSettings(scenario.fontScale ?? 1, isRightToLeft);
  await loadFonts();

  const services = createPreviewServices(scenario, isRightToLeft);
  const root = createRoot(document.getElementById('root')!);
  root.render(<Preview services={services} stores={createStores(services)} />);
}

void startPreview();
