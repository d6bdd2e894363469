import { getBurnChart } from '../../../../calculators';
import { BURN_SURFACES, getBurnedFractions } from './burnSurfaces';

test.each([
  ['adult', 30],
  ['child', 4],
])(
  'marking every %s surface burns each region of the chart exactly once',
  (chart, ageYears) => {
    const surfaces = BURN_SURFACES[chart];
    const marks = Object.fromEntries(surfaces.map(({ id }) => [id, 1]));

    expect(getBurnedFractions(surfaces, marks)).toEqual(
      Object.fromEntries(
        Object.keys(getBurnChart(ageYears)).map(region => [region, 1]),
      ),
    );
  },
);

test('half of the front of an arm is a quarter of the arm', () => {
  expect(
    getBurnedFractions(BURN_SURFACES.adult, { 'front.leftArm': 0.5 }),
  ).toEqual({ leftArm: 0.25 });
});
