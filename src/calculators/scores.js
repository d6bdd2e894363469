import { assertInRange, assertOneOf } from './ranges';

const GCS_SEVERE_MAX = 8;
const RACE_LVO_MIN = 5;

/** Sums items given as `{name: [points, minPoints, maxPoints]}`. */
function sumPoints(items) {
  return Object.entries(items).reduce((total, [name, [points, min, max]]) => {
    assertInRange(name, points, { min, max, isInteger: true });
    return total + points;
  }, 0);
}

export function calculateGcs({ eye, verbal, motor }) {
  const total = sumPoints({
    eye: [eye, 1, 4],
    verbal: [verbal, 1, 5],
    motor: [motor, 1, 6],
  });
  return { total, isSevere: total <= GCS_SEVERE_MAX };
}

export function calculateApgar({
  appearance,
  pulse,
  grimace,
  activity,
  respiration,
}) {
  return {
    total: sumPoints({
      appearance: [appearance, 0, 2],
      pulse: [pulse, 0, 2],
      grimace: [grimace, 0, 2],
      activity: [activity, 0, 2],
      respiration: [respiration, 0, 2],
    }),
  };
}

export function calculateCincinnati({ face, arm, speech }) {
  Object.entries({ face, arm, speech }).forEach(([name, finding]) =>
    assertOneOf(name, finding, ['normal', 'abnormal']),
  );
  return { isPositive: [face, arm, speech].includes('abnormal') };
}

/** Left-sided weakness scores `agnosia`; any other scores `aphasia`. */
export function calculateRace({
  face,
  arm,
  leg,
  gaze,
  weakSide,
  aphasia,
  agnosia,
}) {
  assertOneOf('weakSide', weakSide, ['left', 'right', 'none']);
  const total = sumPoints({
    face: [face, 0, 2],
    arm: [arm, 0, 2],
    leg: [leg, 0, 2],
    gaze: [gaze, 0, 1],
    ...(weakSide === 'left'
      ? { agnosia: [agnosia, 0, 2] }
      : { aphasia: [aphasia, 0, 2] }),
  });
  return { total, isLvoSuspected: total >= RACE_LVO_MIN };
}
