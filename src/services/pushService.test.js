import { createKeyValueStore } from '../../dev/services/keyValueStore';
import { createMemoryStorage } from '../../dev/services/memory/storage';
import { HEARTBEAT_INTERVAL_MS, MAX_RECONNECT_DELAY_MS } from './liveSocket';
import { createPushService } from './pushService';

const NOTIFICATION = { id: 'n1', title: 'Hi', body: '', targetItemId: null };

let sockets;
let localNotifications;
let pushService;

class FakeWebSocket {
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  receive(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  localNotifications = {
    display: jest.fn(),
    clearDisplayed: jest.fn(),
    onPress: jest.fn(),
  };
  pushService = createPushService({
    config: { apiUrl: 'https://api.example.com' },
    keyValueStore: createKeyValueStore(createMemoryStorage()),
    localNotifications,
    WebSocket: FakeWebSocket,
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function connect() {
  pushService.connect(async () => 'token');
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].onopen();
  sockets[0].receive({ type: 'ready' });
  return sockets[0];
}

function listenTo(methodName) {
  const listener = jest.fn();
  pushService[methodName](listener);
  return listener;
}

const press = data => localNotifications.onPress.mock.calls[0][0](data);

test('authenticates in the first message, not in the URL', async () => {
  expect(await connect()).toMatchObject({
    url: 'wss://api.example.com/live',
    sentMessages: [{ sessionToken: 'token' }],
  });
});

test('passes a notification to onReceive', async () => {
  const listener = listenTo('onReceive');

  (await connect()).receive({
    type: 'notification',
    notification: NOTIFICATION,
  });

  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});

test('reports a change on connecting and on each event', async () => {
  const listener = listenTo('onChange');

  (await connect()).receive({ type: 'changed' });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reconnects after the socket closes', async () => {
  (await connect()).onclose();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(sockets).toHaveLength(2);
});

test('doubles the delay between failed attempts, up to its maximum', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const attemptSeconds = [];

  pushService.connect(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('offline');
  });
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('replaces a socket that does not answer a ping', async () => {
  const socket = await connect();

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS + 1_000);

  expect([socket.isClosed, sockets.length]).toEqual([true, 2]);
});

test('keeps a socket that answers a ping', async () => {
  const socket = await connect();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  socket.receive({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(socket.isClosed).toBe(false);
});

test('opens no socket when disconnected while it waits for the token', async () => {
  pushService.connect(async () => 'token');

  pushService.disconnect();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toEqual([]);
});

test('clear closes the socket for good and empties the tray', async () => {
  await connect();

  await pushService.clear();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
  expect(localNotifications.clearDisplayed).toHaveBeenCalled();
});

test('emits the same token at each registration', async () => {
  const listener = listenTo('onToken');

  await pushService.register();
  await pushService.register();

  expect(listener.mock.calls[1]).toEqual([listener.mock.calls[0][0]]);
});

test.each([null, 'item-1'])('a tap reports the target %s', targetItemId => {
  const listener = listenTo('onOpen');
  pushService.display({ ...NOTIFICATION, targetItemId });

  press(localNotifications.display.mock.calls[0][0].data);

  expect(listener).toHaveBeenCalledWith({ id: 'n1', targetItemId });
});

test("ignores a tap on a timer's reminder", () => {
  const listener = listenTo('onOpen');

  press({});

  expect(listener).not.toHaveBeenCalled();
});
