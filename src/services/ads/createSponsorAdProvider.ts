import { SponsorAd } from '../../components/AdSlot/SponsorAd';
import type { AdProvider } from './AdProvider';

/** Creates a provider that shows the sponsor banners of the network document. */
export function createSponsorAdProvider(): AdProvider {
  return { Banner: SponsorAd };
}
