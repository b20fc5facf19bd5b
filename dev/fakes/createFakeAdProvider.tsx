import type { AdProvider } from '../../src/services/ads/AdProvider';

export function createFakeAdProvider(): AdProvider {
  return { Banner: () => null };
}
