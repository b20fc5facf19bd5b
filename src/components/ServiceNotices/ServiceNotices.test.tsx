import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePushGateway } from '../../../dev/fakes/createFakePushGateway';
import { flushPromises, renderApp, restartApp } from '../../../test/renderApp';

const TEXT = { en: 'Trains are late.', te: 'రైళ్లు ఆలస్యం.' };

function createMessage(id, text) {
  return { type: 'serviceNotice', notice: { id, text } };
}

function renderNotice(text, uiLanguage = 'en') {
  const push = createFakePushGateway([createMessage('delay', text)]);
  return renderApp({ push, settings: { uiLanguage } });
}

it('shows nothing without a notice', async () => {
  await renderApp();

  expect(screen.queryByText('Service notice')).toBeNull();
});

it('shows a notice that arrives while Home is open', async () => {
  const { services } = await renderApp();

  await act(async () => services.push.emitMessage(createMessage('delay', TEXT)));

  expect(screen.getByText('Trains are late.')).toBeOnTheScreen();
});

it("shows a notice in the rider's language", async () => {
  await renderNotice(TEXT, 'te');

  expect(screen.getByText('రైళ్లు ఆలస్యం.')).toBeOnTheScreen();
});

it('falls back to English, isolated from a right-to-left layout', async () => {
  await renderNotice(TEXT, 'ur');

  expect(screen.getByText('\u200f\u2068Trains are late.\u2069')).toBeOnTheScreen();
});

it('shows markup and translation syntax as plain text', async () => {
  await renderNotice({ en: '<b>Red & Blue</b> {{text}} $t(common.back) $&' });

  expect(screen.getByText('<b>Red & Blue</b> {{text}} $t(common.back) $&')).toBeOnTheScreen();
});

it('removes only the dismissed notice, also after a restart', async () => {
  const push = createFakePushGateway([
    createMessage('delay', TEXT),
    createMessage('lift', { en: 'The lift is closed.' }),
  ]);
  const { services } = await renderApp({ push });

  fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss notice' })[0]);
  await flushPromises();
  await restartApp(services);

  expect(screen.queryByText('The lift is closed.')).toBeNull();
  expect(screen.getByText('Trains are late.')).toBeOnTheScreen();
});
