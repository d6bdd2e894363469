import fc from 'fast-check';
import { calculateDose, formatDose, formatDoseFormula } from '.';
import { Decimal } from './decimal';

describe('calculateDose', () => {
  test('multiplies the per-kilogram dose by the weight', () => {
    expect(
      calculateDose({ dosePerKg: 0.2, concentrationPerMl: 5 }, 18),
    ).toEqual({
      amount: 3.6,
      volumeMl: 0.72,
      isCapped: false,
      isRaisedToMinimum: false,
      upperBound: null,
    });
  });

  test('caps the dose at maxDose', () => {
    expect(calculateDose({ dosePerKg: 1, maxDose: 100 }, 120)).toMatchObject({
      amount: 100,
      isCapped: true,
    });
  });

  test('does not report a dose equal to maxDose as capped', () => {
    expect(calculateDose({ dosePerKg: 0.1, maxDose: 0.3 }, 3).isCapped).toBe(
      false,
    );
  });

  test('raises the dose to minDose', () => {
    expect(calculateDose({ dosePerKg: 0.02, minDose: 0.1 }, 3)).toMatchObject({
      amount: 0.1,
      isRaisedToMinimum: true,
    });
  });

  test('applies the limits to both ends of a range', () => {
    const doseRow = {
      dosePerKg: 1,
      rangeUpperBound: 3,
      minDose: 15,
      maxDose: 25,
    };

    expect(calculateDose(doseRow, 10)).toMatchObject({
      amount: 15,
      isRaisedToMinimum: true,
      upperBound: { amount: 25, isCapped: true },
    });
  });

  test('returns a fixed dose as entered, without a weight', () => {
    expect(calculateDose({ fixedDose: 162.5 }).amount).toBe(162.5);
  });

  test('returns a maximum as entered', () => {
    expect(calculateDose({ dosePerKg: 5, maxDose: 112.5 }, 70).amount).toBe(
      112.5,
    );
  });

  test.each([
    [0.01, 12.35, 0.124],
    [1, 99.95, 100],
    [15, 16.7, 251],
  ])(
    'rounds %d per kg at %d kg half up to %d',
    (dosePerKg, weightKg, expectedAmount) => {
      expect(calculateDose({ dosePerKg }, weightKg).amount).toBe(
        expectedAmount,
      );
    },
  );

  test.each([
    [1.25, 1.3],
    [0.345, 0.35],
    [0.0345, 0.035],
  ])('rounds a volume of %d mL to %d mL', (fixedDose, expectedVolumeMl) => {
    expect(calculateDose({ fixedDose, concentrationPerMl: 1 }).volumeMl).toBe(
      expectedVolumeMl,
    );
  });

  test('derives the volume from the unrounded amount', () => {
    expect(
      calculateDose({ dosePerKg: 1, concentrationPerMl: 1 }, 100.4),
    ).toMatchObject({ amount: 100, volumeMl: 100.4 });
  });

  test('rounds a volume down where rounding up would pass maxDose', () => {
    expect(
      calculateDose(
        { dosePerKg: 0.02, maxDose: 0.5, concentrationPerMl: 0.4 },
        40,
      ).volumeMl,
    ).toBe(1.2);
  });

  test('rounds an amount down where rounding up would pass maxDose', () => {
    expect(calculateDose({ dosePerKg: 1, maxDose: 112.8 }, 112.6).amount).toBe(
      112,
    );
  });

  test.each([
    [{ dosePerKg: 1 }, 0.4, /weightKg.*0\.4/],
    [{ dosePerKg: 1 }, 3500, /weightKg.*3500/],
    [{ dosePerKg: 1 }, undefined, /weightKg.*undefined/],
    [{ dosePerKg: 1 }, '70', /weightKg/],
    [{}, 70, /dosePerKg and fixedDose/],
    [{ dosePerKg: 1, fixedDose: 1 }, 70, /dosePerKg and fixedDose/],
    [{ dosePerKg: -1 }, 70, /dosePerKg.*-1/],
    [{ dosePerKg: 1, concentrationPerMl: 0 }, 70, /concentrationPerMl.*0/],
    [{ dosePerKg: 2, rangeUpperBound: 1 }, 70, /rangeUpperBound.*1/],
    [{ dosePerKg: 1, minDose: 5, maxDose: 4 }, 70, /minDose.*5/],
    [{ dosePerKg: 1, unit: 'mmol' }, 70, /unit.*mmol/],
  ])('rejects row %j at %p kg', (doseRow, weightKg, expectedMessage) => {
    expect(() => calculateDose(doseRow, weightKg)).toThrow(
      expect.objectContaining({
        name: 'RangeError',
        message: expect.stringMatching(expectedMessage),
      }),
    );
  });
});

describe('formatDose', () => {
  test('shows a newborn dose without rounding it to zero', () => {
    expect(
      formatDose({ dosePerKg: 0.01, concentrationPerMl: 0.1 }, 3.5).summaryText,
    ).toBe('0.035 mg (0.35 mL of 0.1 mg/mL)');
  });

  test('notes a volume under 0.1 mL', () => {
    expect(
      formatDose({ dosePerKg: 0.01, concentrationPerMl: 1 }, 3.5).summaryText,
    ).toBe('0.035 mg (0.035 mL of 1 mg/mL). Very small volume');
  });

  test('says that only the upper end of a range is capped', () => {
    expect(
      formatDose({ dosePerKg: 1, rangeUpperBound: 1.5, maxDose: 100 }, 80)
        .summaryText,
    ).toBe('80–100 mg. Upper end capped at the 100 mg max');
  });

  test('shows one amount when both ends of a range are capped', () => {
    expect(
      formatDose({ dosePerKg: 1, rangeUpperBound: 1.5, maxDose: 100 }, 120)
        .amountText,
    ).toBe('100 mg');
  });

  test('shows an infusion per minute and in mL/h', () => {
    const doseRow = {
      dosePerKg: 5,
      unit: 'mcg',
      isPerMinute: true,
      concentrationPerMl: 1600,
    };

    expect(formatDose(doseRow, 70).summaryText).toBe(
      '350 mcg/min (13.1 mL/h of 1,600 mcg/mL)',
    );
  });

  test('rounds an hourly volume down where rounding up would pass maxDose', () => {
    const doseRow = {
      dosePerKg: 1,
      maxDose: 10,
      isPerMinute: true,
      concentrationPerMl: 32,
    };

    expect(formatDose(doseRow, 70).volumeText).toBe('18.7 mL/h');
  });
});

test('formatDoseFormula shows each step with the entered values', () => {
  expect(
    formatDoseFormula(
      { dosePerKg: 0.2, maxDose: 10, concentrationPerMl: 5 },
      120,
    ),
  ).toEqual([
    '0.2 mg/kg × 120 kg = 24 mg, capped at 10 mg',
    '10 mg ÷ 5 mg/mL = 2 mL',
  ]);
});

describe('any per-kilogram dose', () => {
  const PARAMETERS = { seed: 3, numRuns: 1000 };
  const quantity = fc
    .tuple(fc.integer({ min: 1, max: 99999 }), fc.integer({ min: -6, max: 0 }))
    .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
  const weight = fc
    .integer({ min: 500, max: 300000 })
    .map(grams => grams / 1000);
  // Limits near the dose itself, where rounding and capping interact.
  const doseCase = fc
    .tuple(
      quantity,
      quantity,
      weight,
      fc.integer({ min: 990, max: 1010 }),
      fc.integer({ min: 980, max: 1000 }),
    )
    .map(
      ([dosePerKg, concentrationPerMl, weightKg, maxPerMille, minPerMille]) => {
        const maxDose = Decimal(dosePerKg)
          .times(weightKg)
          .times(maxPerMille)
          .div(1000)
          .prec(5);
        const minDose = maxDose.times(minPerMille).div(1000).prec(5);
        return {
          weightKg,
          doseRow: {
            dosePerKg,
            concentrationPerMl,
            minDose: minDose.toNumber(),
            maxDose: maxDose.toNumber(),
          },
        };
      },
    );

  test('never exceeds its maximum, as an amount or as a volume', () => {
    fc.assert(
      fc.property(doseCase, ({ doseRow, weightKg }) => {
        const { amount, volumeMl } = calculateDose(doseRow, weightKg);
        const drawnAmount = Decimal(volumeMl).times(doseRow.concentrationPerMl);

        expect(Math.max(amount, drawnAmount.toNumber())).toBeLessThanOrEqual(
          doseRow.maxDose,
        );
      }),
      PARAMETERS,
    );
  });

  test('never falls as weight rises', () => {
    const weightGain = fc.oneof(fc.constantFrom(0.001, 0.01, 0.1), weight);
    fc.assert(
      fc.property(doseCase, weightGain, ({ doseRow, weightKg }, gainKg) => {
        const lighterDose = calculateDose(doseRow, weightKg);
        const heavierDose = calculateDose(
          doseRow,
          Math.min(weightKg + gainKg, 300),
        );

        expect(heavierDose.amount).toBeGreaterThanOrEqual(lighterDose.amount);
        expect(heavierDose.volumeMl).toBeGreaterThanOrEqual(
          lighterDose.volumeMl,
        );
      }),
      PARAMETERS,
    );
  });

  test('never displays as 0', () => {
    fc.assert(
      fc.property(
        doseCase,
        fc.boolean(),
        ({ doseRow, weightKg }, isPerMinute) => {
          const { amountText, volumeText } = formatDose(
            { ...doseRow, isPerMinute },
            weightKg,
          );

          expect(amountText).toMatch(/^[\d,.]*[1-9][\d,.]* mg/);
          expect(volumeText).toMatch(/^[\d,.]*[1-9][\d,.]* mL/);
        },
      ),
      PARAMETERS,
    );
  });
});
