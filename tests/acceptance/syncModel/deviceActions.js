import { addPin, removePin, selectPins } from '../../../src/redux/pinThunks';
import { expectDeviceToMatchServer } from '../../support/syncAssertions';
import { isVisible } from './model';

const COLLECTIONS_BY_TARGET_TYPE = {
  content: 'content',
  document: 'documents',
  hospital: 'hospitals',
};

function getCachedRecords(device) {
  const library = device.select(state => state.library);
  return Object.entries(COLLECTIONS_BY_TARGET_TYPE).flatMap(
    ([targetType, collection]) =>
      Object.values(library[collection]).map(({ id, title, name }) => ({
        id,
        targetType,
        title: title ?? name,
      })),
  );
}

const getTitlesById = records =>
  Object.fromEntries(records.map(({ id, title }) => [id, title]));

function expectPinsToMatchModel({ device, pinStates }) {
  const pinnedIds = device.select(selectPins).map(pin => pin.targetId);
  for (const [targetId, pinState] of pinStates) {
    if (pinState === 'uncertain' && !pinnedIds.includes(targetId)) {
      pinStates.delete(targetId);
    } else {
      pinStates.set(targetId, 'confirmed');
    }
  }
  expect(pinnedIds.sort()).toEqual([...pinStates.keys()].sort());
}

/** Syncs with no fault, then compares the device with the model and the server. */
export async function verifyDevice(model, user) {
  await user.device.sync();

  const visibleRecords = [...model.records]
    .filter(([id]) => isVisible(model, user, id))
    .map(([id, record]) => ({ id, ...record }));
  expect(getTitlesById(getCachedRecords(user.device))).toEqual(
    getTitlesById(visibleRecords),
  );
  expectPinsToMatchModel(user);
  await expectDeviceToMatchServer(user.device);
}

/** Returns a predicate that is true on call number `callIndex` only. */
function failOnCall(callIndex) {
  let callCount = 0;
  return () => callCount++ === callIndex;
}

const createFaultySyncAction =
  faultName =>
  async ({ users }, { pick }) => {
    const { device } = pick(users);
    const callIndexes =
      faultName === 'shouldLoseReply' ? [0, 1] : [0, 1, 2, 3, 4];
    device.setFaults({ [faultName]: failOnCall(pick(callIndexes)) });
    await device.sync();
    device.setFaults();
    if (device.isKilled()) {
      await device.relaunch();
    }
  };

/** What happens on the phones, as `[weight, action]`. */
export const DEVICE_ACTIONS = {
  togglePinOffline: [
    10,
    async ({ users }, { pick }) => {
      const { device, pinStates } = pick(users);
      const target = pick(
        getCachedRecords(device).sort((first, second) =>
          first.title.localeCompare(second.title),
        ),
      );
      if (!target) {
        return;
      }
      const pin = device
        .select(selectPins)
        .find(({ targetId }) => targetId === target.id);
      device.setFaults({ isOffline: true });
      if (pin) {
        await device.dispatch(removePin(pin.id));
        pinStates.delete(target.id);
      } else {
        await device.dispatch(
          addPin({
            mode: 'medical',
            targetType: target.targetType,
            targetId: target.id,
          }),
        );
        pinStates.set(target.id, 'pending');
      }
      await device.sync();
      device.setFaults();
    },
  ],
  syncWithLostReply: [8, createFaultySyncAction('shouldLoseReply')],
  syncWithFailedWrite: [8, createFaultySyncAction('shouldFailWrite')],
  syncUntilKilled: [8, createFaultySyncAction('shouldKill')],
  relaunch: [
    6,
    async ({ users }, { pick }) => {
      const { device } = pick(users);
      const recordsBefore = device.select(state => state.library);
      await device.relaunch();
      expect(device.select(state => state.library)).toEqual(recordsBefore);
    },
  ],
  verify: [12, (model, { pick }) => verifyDevice(model, pick(model.users))],
};
