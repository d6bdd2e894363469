import { buildErrorReply, holdReply } from '../../tests/support/stubServer';
import {
  buildSyncedItem,
  buildSyncReply,
  setUpStubbedDevice,
} from '../../tests/support/stubSync';
import {
  acknowledgeChange,
  addPin,
  removePin,
  reorderPins,
  selectPins,
} from './pinThunks';
import {
  selectAcknowledgements,
  selectContentItems,
} from './slices/librarySlice';
import { selectOutboxEntries } from './slices/outboxSlice';

const context = setUpStubbedDevice();

const getPins = () => context.device.select(selectPins);
const getPinnedIds = () => getPins().map(pin => pin.targetId);

/** The stub server drops the request until a test gives it a handler. */
async function pinTool(targetId) {
  await context.device.dispatch(
    addPin({ mode: 'medical', targetType: 'tool', targetId }),
  );
  await context.device.sync();
  return getPins().find(pin => pin.targetId === targetId);
}

test('a pin made offline survives a relaunch', async () => {
  await pinTool('gcs');

  await context.device.relaunch();

  expect(getPinnedIds()).toEqual(['gcs']);
});

test('pinning a target twice makes one pin', async () => {
  await pinTool('gcs');
  await pinTool('gcs');

  expect(getPinnedIds()).toEqual(['gcs']);
});

test('reorders pins offline', async () => {
  const pins = [await pinTool('gcs'), await pinTool('apgar')];

  await context.device.dispatch(reorderPins([pins[1].id, pins[0].id]));

  expect(getPinnedIds()).toEqual(['apgar', 'gcs']);
});

test('a full sync keeps a pin that is still in the outbox', async () => {
  await pinTool('gcs');

  await context.syncWith({ pins: [] });

  expect(getPinnedIds()).toEqual(['gcs']);
});

test('drops a pin that the server refuses permanently', async () => {
  const { id } = await pinTool('gcs');
  context.server.handlers[`PUT /pins/${id}`] = () =>
    buildErrorReply(422, 'validation_failed');

  await context.syncWith({});

  expect(getPinnedIds()).toEqual([]);
});

test.each([429, 500])(
  'keeps an entry after a %i and still pulls',
  async status => {
    const { id } = await pinTool('gcs');
    context.server.handlers[`PUT /pins/${id}`] = () =>
      buildErrorReply(status, 'try_later');

    await context.syncWith({ content: [buildSyncedItem()] });

    expect(context.device.select(selectOutboxEntries)).toHaveLength(1);
    expect(context.device.select(selectContentItems)).toHaveLength(1);
  },
);

test('an unpin during a sync outlives the response that has the pin', async () => {
  const { device, server } = context;
  const pin = await pinTool('gcs');
  const reply = holdReply(buildSyncReply({ pins: [pin] }));
  server.handlers[`PUT /pins/${pin.id}`] = () => ({ json: pin });
  server.handlers['GET /sync'] = reply.handler;
  const sync = device.sync();
  await reply.started;

  await device.dispatch(removePin(pin.id));
  reply.release();
  await sync;

  expect(getPinnedIds()).toEqual([]);
});

test('an acknowledgement made offline applies at once', async () => {
  const change = { contentItemId: 'item-1', version: 3 };

  await context.device.dispatch(acknowledgeChange(change));

  expect(context.device.select(selectAcknowledgements)).toMatchObject([change]);
});
