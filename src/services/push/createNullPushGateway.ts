import type { PushGateway } from './PushGateway';

/** Creates the gateway of a build without a push vendor. It receives nothing. */
export function createNullPushGateway(): PushGateway {
  return {
    async register() {},
    onMessage: () => () => {},
  };
}
