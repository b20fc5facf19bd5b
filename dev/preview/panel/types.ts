import type { Stores } from '../../../src/stores/createStores';
import type { RideSimulator } from '../../ride/createRideSimulator';
import type { PreviewServices } from '../createPreviewServices';
import type { Scenario } from '../scenario';

export interface PanelProps {
  scenario: Scenario;
  services: PreviewServices;
  stores: Stores;
  simulator: RideSimulator;
}
