import fc from 'fast-check';
import { ADMIN_ACTIONS } from './syncModel/adminActions';
import { DEVICE_ACTIONS, verifyDevice } from './syncModel/deviceActions';
import { createModel, updatePinStates } from './syncModel/model';

const STEP_COUNT = Number(process.env.SYNC_MODEL_STEP_COUNT ?? 150);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + STEP_COUNT * 1000;

const ACTIONS = { ...ADMIN_ACTIONS, ...DEVICE_ACTIONS };

const STEP_ARBITRARY = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choices: fc.array(fc.nat(), { minLength: 3, maxLength: 3 }),
});

async function runStep(model, { actionName, choices }, index) {
  const [, runAction] = ACTIONS[actionName];
  try {
    await runAction(model, {
      index,
      title: `Step ${index}`,
      pick: options => options[choices.pop() % options.length],
    });
  } catch (error) {
    error.message = `Step ${index} (${actionName}) of seed ${SEED}: ${error.message}`;
    throw error;
  }
  updatePinStates(model);
}

test(
  `after ${STEP_COUNT} random writes and faults, a clean sync gives each device what its member may see`,
  async () => {
    const model = await createModel();
    const steps = fc.sample(STEP_ARBITRARY, {
      seed: SEED,
      numRuns: STEP_COUNT,
      unbiased: true,
    });

    for (const [index, step] of steps.entries()) {
      await runStep(model, step, index);
    }

    for (const user of model.users) {
      await verifyDevice(model, user);
    }
  },
  TIMEOUT_MS,
);
