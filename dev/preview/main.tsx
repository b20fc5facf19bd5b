import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import { App } from '../../src/App';
import { isRightToLeftLanguage } from '../../src/i18n';
import { createStores } from '../../src/stores/createStores';
import { createSettingsStore, type Settings } from '../../src/stores/settings/createSettingsStore';
import { createFakeDeviceService } from '../fakes/createFakeDeviceService';
import { createRideSimulator } from '../ride/createRideSimulator';
import { openAppUrl } from './appUrls';
import { createBrowserStorage } from './createBrowserStorage';
import { createPreviewServices } from './createPreviewServices';
import { addMissingTextInputApi, applySystemSettings, loadFonts } from './emulatePhone';
import { PreviewPanel } from './panel/PreviewPanel';
import type { PanelProps } from './panel/types';
import { PhoneFrame } from './PhoneFrame';
import { readScenario, type Scenario } from './scenario';

const MIN_FRAMED_WINDOW_WIDTH = 860;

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

function Preview(props: PanelProps) {
  const { services, stores } = props;
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <>
      <PhoneFrame isFramed={isFramed} isRightToLeft={services.device.isRightToLeft()}>
        <App services={services} stores={stores} />
      </PhoneFrame>
      {isFramed && <PreviewPanel {...props} />}
    </>
  );
}

async function startPreview(container: HTMLElement) {
  const { scenario, isNew } = readScenario();
  const { uiLanguage } = await storeScenarioSettings(isNew ? scenario : {});
  const isRightToLeft = isRightToLeftLanguage(uiLanguage);
  document.documentElement.lang = uiLanguage;
  applySystemSettings(scenario.fontScale ?? 1, isRightToLeft);
  addMissingTextInputApi();
  await loadFonts();

  const services = createPreviewServices(scenario, isRightToLeft);
  const stores = createStores(services);
  const simulator = createRideSimulator({ ...services, stores, openUrl: openAppUrl });
  createRoot(container).render(
    <Preview scenario={scenario} services={services} stores={stores} simulator={simulator} />,
  );
}

const rootElement = document.getElementById('root')!;
startPreview(rootElement).catch((error: Error) => {
  rootElement.textContent = error.message;
  throw error;
});
