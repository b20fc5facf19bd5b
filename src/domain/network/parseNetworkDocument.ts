import { networkDocumentSchema, type NetworkDocument } from './networkSchema';

export function parseNetworkDocument(input: unknown): NetworkDocument {
  return networkDocumentSchema.parse(input);
}
