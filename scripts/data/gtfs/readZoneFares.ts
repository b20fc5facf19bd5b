import { join } from 'node:path';
import * as z from 'zod';

import { decimal, requiredText } from '../columns';
import { indexRows, readCsv, resolveReference } from '../readCsv';
import type { StopRow } from './readStops';
import type { ZoneFares } from './types';

const unsupportedCondition = z
  .literal('', 'is not supported: a fare may depend only on origin_id and destination_id')
  .optional();

const fareSchema = z.object({
  fare_id: requiredText,
  price: decimal.refine(
    price => Number.isInteger(price) && price >= 0,
    'is not a whole number of rupees',
  ),
  currency_type: z.literal('INR', 'is not supported: prices must be in INR'),
});

const fareRuleSchema = z.object({
  fare_id: requiredText,
  origin_id: requiredText,
  destination_id: requiredText,
  route_id: unsupportedCondition,
  contains_id: unsupportedCondition,
});

/** Reads the fare table. Where several rules match a pair of zones, the lowest price applies. */
export function readZoneFares(directory: string, stops: Map<string, StopRow>): ZoneFares {
  const fares = indexRows(readCsv(join(directory, 'fare_attributes.txt'), fareSchema), 'fare_id');
  const zoneFares: ZoneFares = new Map([...stops.values()].map(stop => [stop.zone_id, new Map()]));

  for (const rule of readCsv(join(directory, 'fare_rules.txt'), fareRuleSchema)) {
    const { price } = resolveReference(rule, 'fare_id', fares, 'fare_attributes.txt');
    const prices = resolveReference(rule, 'origin_id', zoneFares, 'stops.txt (zone_id)');
    resolveReference(rule, 'destination_id', zoneFares, 'stops.txt (zone_id)');
    prices.set(rule.destination_id, Math.min(price, prices.get(rule.destination_id) ?? price));
  }
  return zoneFares;
}
