import { createFakePushGateway } from '../../../dev/fakes/createFakePushGateway';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import storedNotices from '../../../test/fixtures/storage/notices.v1.json';
import { createNullPushGateway } from '../../services/push/createNullPushGateway';
import { createNoticeStore } from './createNoticeStore';

function createMessage(id, text = { en: 'Trains are late.' }) {
  return { type: 'serviceNotice', notice: { id, text } };
}

async function startStore({ storage = createFakeStorage(), push = createFakePushGateway() } = {}) {
  const checkForUpdate = jest.fn();
  const store = createNoticeStore({ push, storage }, { checkForUpdate });
  await store.start();
  const getVisibleIds = () =>
    store
      .getState()
      .value.filter(notice => !notice.isDismissed)
      .map(notice => notice.id);
  return { store, storage, push, checkForUpdate, getVisibleIds };
}

function createFixtureStorage() {
  return createFakeStorage({ 'manzil.notices': JSON.stringify(storedNotices) });
}

it('opens the stored format of version 1', async () => {
  const { store } = await startStore({ storage: createFixtureStorage() });

  expect(store.getState().value).toEqual([
    { id: 'delay', text: { en: 'Trains are late.', te: 'రైళ్లు ఆలస్యం.' }, isDismissed: false },
    { id: 'lift', text: { en: 'The lift is closed.' }, isDismissed: true },
  ]);
});

it('lists the newest notice first', async () => {
  const { push, getVisibleIds } = await startStore();

  push.emitMessage(createMessage('first'));
  push.emitMessage(createMessage('second'));

  expect(getVisibleIds()).toEqual(['second', 'first']);
});

it('keeps a notice across a restart', async () => {
  const { store, storage, push } = await startStore();
  push.emitMessage(createMessage('delay'));
  await store.synchronize();

  expect((await startStore({ storage })).getVisibleIds()).toEqual(['delay']);
});

it('keeps a dismissal across a restart', async () => {
  const { store, storage } = await startStore({ storage: createFixtureStorage() });
  await store.dismissNotice('delay');

  expect((await startStore({ storage })).getVisibleIds()).toEqual([]);
});

it('does not show a dismissed notice that is delivered again', async () => {
  const { push, getVisibleIds } = await startStore({ storage: createFixtureStorage() });

  push.emitMessage(createMessage('lift'));

  expect(getVisibleIds()).toEqual(['delay']);
});

it('merges a notice that arrives before the stored ones are read', async () => {
  const push = createFakePushGateway([createMessage('early')]);

  const { getVisibleIds } = await startStore({ storage: createFixtureStorage(), push });

  expect(getVisibleIds()).toEqual(['early', 'delay']);
});

it('keeps the 50 newest notices', async () => {
  const messages = Array.from({ length: 51 }, (_, index) => createMessage(`notice-${index}`));

  const { getVisibleIds } = await startStore({ push: createFakePushGateway(messages) });

  expect(getVisibleIds().slice(48)).toEqual(['notice-2', 'notice-1']);
});

it.each([
  ['null', null],
  ['an unknown type', { type: 'promotion' }],
  ['a notice without an ID', createMessage(undefined)],
  ['a notice without English', createMessage('delay', { te: 'రైళ్లు ఆలస్యం.' })],
  ['a blank notice', createMessage('delay', { en: '  ' })],
  ['a notice of 301 characters', createMessage('delay', { en: 'x'.repeat(301) })],
])('ignores %s', async (_name, payload) => {
  const { push, getVisibleIds } = await startStore();

  push.emitMessage(payload);

  expect(getVisibleIds()).toEqual([]);
});

it('checks for a data update on a refreshData message', async () => {
  const { push, checkForUpdate } = await startStore();

  push.emitMessage({ type: 'refreshData' });

  expect(checkForUpdate).toHaveBeenCalledTimes(1);
});

it.each([
  ['fails', () => Promise.reject(new Error('The push service is unavailable'))],
  ['never ends', () => new Promise(() => {})],
])('loads the stored notices when the registration %s', async (_name, register) => {
  const push = { ...createNullPushGateway(), register };

  const { getVisibleIds } = await startStore({ storage: createFixtureStorage(), push });

  expect(getVisibleIds()).toEqual(['delay']);
});
