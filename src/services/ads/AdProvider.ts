import type { ComponentType } from 'react';

export interface AdProvider {
  /** Draws one labelled ad, or nothing when there is none. `AdSlot` contains its errors. */
  Banner: ComponentType;
}
