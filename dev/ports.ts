/** The ports of `npm run dev`. */
export const PORTS = { metro: 8081, operatorServer: 8787, preview: 5173 };
