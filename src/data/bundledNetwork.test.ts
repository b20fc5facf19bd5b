import { parseNetworkDocument } from '../domain/network';
import { bundledDocument } from './bundledNetwork';

it('is a valid network document with no unknown field', () => {
  expect(parseNetworkDocument(bundledDocument)).toEqual(bundledDocument);
});

it('is below the 1 MB limit of an update', () => {
  expect(Buffer.byteLength(JSON.stringify(bundledDocument))).toBeLessThan(1_000_000);
});
