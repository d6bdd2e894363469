import * as calculators from '.';

const PUMP_INPUT = {
  frictionCoefficient: 15.5,
  flowGpm: 150,
  lengthFt: 200,
  nozzlePsi: 100,
  elevationFt: 0,
  appliancePsi: 0,
};
const FIRE_INPUT = {
  lengthFt: 60,
  widthFt: 40,
  floorCount: 2,
  involvementPercent: 25,
  exposureCount: 2,
};
const RACE_INPUT = { face: 1, arm: 1, leg: 1, gaze: 1, aphasia: 0, agnosia: 1 };
const NORMAL_FINDINGS = { face: 'normal', arm: 'normal', speech: 'normal' };
const APGAR_INPUT = {
  appearance: 1,
  pulse: 2,
  grimace: 0,
  activity: 2,
  respiration: 2,
};

test.each([
  [
    'calculateGcs',
    { eye: 2, verbal: 2, motor: 4 },
    { total: 8, isSevere: true },
  ],
  [
    'calculateGcs',
    { eye: 2, verbal: 3, motor: 4 },
    { total: 9, isSevere: false },
  ],
  ['calculateApgar', APGAR_INPUT, { total: 7 }],
  ['calculateCincinnati', NORMAL_FINDINGS, { isPositive: false }],
  [
    'calculateCincinnati',
    { ...NORMAL_FINDINGS, speech: 'abnormal' },
    { isPositive: true },
  ],
  [
    'calculateRace',
    { ...RACE_INPUT, weakSide: 'left' },
    { total: 5, isLvoSuspected: true },
  ],
  [
    'calculateRace',
    { ...RACE_INPUT, weakSide: 'right' },
    { total: 4, isLvoSuspected: false },
  ],
  [
    'calculateRace',
    { ...RACE_INPUT, weakSide: 'none', agnosia: undefined },
    { total: 4, isLvoSuspected: false },
  ],
  [
    'calculateDripRate',
    { volumeMl: 1000, dropFactor: 15, durationMinutes: 480 },
    { dropsPerMinute: 31 },
  ],
  [
    'calculateDripRate',
    { volumeMl: 1, dropFactor: 10, durationMinutes: 1440 },
    { dropsPerMinute: 0.0069 },
  ],
  [
    'calculateInfusionRate',
    { amountPerMinute: 350, concentrationPerMl: 1600, dropFactor: 60 },
    { mlPerHour: 13.1, dropsPerMinute: 13 },
  ],
  [
    'calculateBagConcentration',
    { drugMg: 400, volumeMl: 250, unit: 'mcg' },
    1600,
  ],
  [
    'calculateOxygenDuration',
    { cylinderSize: 'D', pressurePsi: 2000, flowLpm: 10 },
    { durationMinutes: 28 },
  ],
  [
    'calculateEttSize',
    { ageYears: 4 },
    {
      uncuffed: { innerDiameterMm: 5, depthCm: 15, tubeSizesMm: [5] },
      cuffed: { innerDiameterMm: 4.5, depthCm: 13.5, tubeSizesMm: [4.5] },
    },
  ],
  [
    'calculateEttSize',
    { ageYears: 5 },
    {
      uncuffed: {
        innerDiameterMm: 5.25,
        depthCm: 15.75,
        tubeSizesMm: [5, 5.5],
      },
      cuffed: { innerDiameterMm: 4.75, depthCm: 14.25, tubeSizesMm: [4.5, 5] },
    },
  ],
  [
    'calculateIdealBodyWeight',
    { sex: 'male', heightCm: 177.8 },
    { weightKg: 73 },
  ],
  [
    'calculateIdealBodyWeight',
    { sex: 'female', heightCm: 152 },
    { weightKg: 45.1 },
  ],
  [
    'calculateTidalVolume',
    { sex: 'male', heightCm: 177.8 },
    { minMl: 438, maxMl: 584 },
  ],
  [
    'calculateBurnArea',
    { ageYears: 16, burnedFractions: { anteriorTrunk: 1, leftArm: 0.5 } },
    { tbsaPercent: 22.5 },
  ],
  [
    'calculateBurnArea',
    { ageYears: 2, burnedFractions: { head: 1, leftThigh: 0.5 } },
    { tbsaPercent: 20.25 },
  ],
  [
    'calculateParkland',
    { weightKg: 79, tbsaPercent: 36 },
    { totalMl: 11376, first8HoursMl: 5688 },
  ],
  [
    'calculatePumpPressure',
    PUMP_INPUT,
    { frictionLossPsi: 69.8, pumpPsi: 170 },
  ],
  [
    'calculatePumpPressure',
    { ...PUMP_INPUT, elevationFt: -40, appliancePsi: 10 },
    { frictionLossPsi: 69.8, pumpPsi: 160 },
  ],
  [
    'calculateSmoothBoreFlow',
    { diameterIn: 1, nozzlePsi: 50 },
    { flowGpm: 210 },
  ],
  ['calculateFireFlow', FIRE_INPUT, { flowGpm: 600 }],
  ['isFireFlowReliable', { involvementPercent: 50, flowGpm: 1000 }, true],
  ['isFireFlowReliable', { involvementPercent: 51, flowGpm: 100 }, false],
  ['isFireFlowReliable', { involvementPercent: 10, flowGpm: 1001 }, false],
])('%s(%j) returns %j', (functionName, input, expectedResult) => {
  expect(calculators[functionName](input)).toEqual(expectedResult);
});

test.each([
  ['calculateGcs', { eye: 5, verbal: 2, motor: 4 }, /eye.*received 5/],
  ['calculateGcs', { eye: 4, verbal: 2 }, /motor.*received undefined/],
  ['calculateApgar', { ...APGAR_INPUT, pulse: 1.5 }, /pulse.*received 1.5/],
  [
    'calculateCincinnati',
    { ...NORMAL_FINDINGS, arm: null },
    /arm.*received null/,
  ],
  ['calculateRace', RACE_INPUT, /weakSide.*received undefined/],
  [
    'calculateDripRate',
    { volumeMl: 1000, dropFactor: 12, durationMinutes: 60 },
    /dropFactor.*received 12/,
  ],
  [
    'calculateDripRate',
    { volumeMl: 1000, dropFactor: 15, durationMinutes: 0 },
    /durationMinutes.*received 0/,
  ],
  [
    'calculateInfusionRate',
    { amountPerMinute: 5, concentrationPerMl: 0, dropFactor: 60 },
    /concentrationPerMl.*received 0/,
  ],
  [
    'calculateOxygenDuration',
    { cylinderSize: 'D', pressurePsi: 199, flowLpm: 10 },
    /pressurePsi.*received 199/,
  ],
  ['calculateEttSize', { ageYears: 11 }, /ageYears.*received 11/],
  [
    'calculateTidalVolume',
    { sex: 'male', heightCm: 151 },
    /heightCm.*received 151/,
  ],
  [
    'calculateBurnArea',
    { ageYears: 30, burnedFractions: { leftThigh: 1 } },
    /burnedFractions.*received leftThigh/,
  ],
  [
    'calculateBurnArea',
    { ageYears: 30, burnedFractions: { head: 2 } },
    /head.*received 2/,
  ],
  [
    'calculateParkland',
    { weightKg: 70, tbsaPercent: 101 },
    /tbsaPercent.*received 101/,
  ],
  [
    'calculatePumpPressure',
    { ...PUMP_INPUT, lengthFt: 24 },
    /lengthFt.*received 24/,
  ],
  [
    'calculateSmoothBoreFlow',
    { diameterIn: 1, nozzlePsi: -1 },
    /nozzlePsi.*received -1/,
  ],
  [
    'calculateFireFlow',
    { ...FIRE_INPUT, floorCount: 0 },
    /floorCount.*received 0/,
  ],
  ['estimateWeightFromAge', 0.5, /ageMonths.*received 0.5/],
  ['estimateWeightFromAge', 156, /ageMonths.*received 156/],
  ['getBroselowZone', undefined, /lengthCm.*received undefined/],
  ['getPediatricVitals', -1, /ageMonths.*received -1/],
])(
  '%s(%j) throws a RangeError that matches %p',
  (functionName, input, expectedMessage) => {
    expect(() => calculators[functionName](input)).toThrow(
      expect.objectContaining({
        name: 'RangeError',
        message: expect.stringMatching(expectedMessage),
      }),
    );
  },
);
