import { config } from './config';

// The clients accept HTTP for the stand-in server, so the release settings are checked here.
it.each(['networkDataUrl', 'vehicleFeedUrl'])('has an HTTPS %s or none', setting => {
  expect(String(config[setting])).toMatch(/^(null$|https:\/\/)/);
});
