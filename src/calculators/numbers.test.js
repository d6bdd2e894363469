import {
  formatAge,
  formatKilograms,
  formatPounds,
  formatQuantity,
  formatRoute,
  getDecimalError,
  parseAge,
  parseDecimal,
  parseFeetAndInches,
  parseInRange,
  parseWeight,
  RANGES,
} from '.';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  [' 70 ', 70],
  ['7.', 7],
  ['-20', -20],
])('parseDecimal reads %p as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

describe.each([
  ['3,500', 'The comma is unclear. Type 3500 or 3.5'],
  ['1.2.3', 'Use only one decimal point'],
  ['1,000.5', 'Use only one decimal point'],
  ['1e2', 'Use digits only, such as 2.5'],
  ['7O', 'Use digits only, such as 2.5'],
  ['1 5', 'Use digits only, such as 2.5'],
  ['.', 'Use digits only, such as 2.5'],
  ['', 'Enter a number'],
  ['12345678901234567', 'That number is too long'],
])('the text %p', (text, expectedError) => {
  test('is refused', () => {
    expect(parseDecimal(text)).toBeNull();
  });

  test('has an error that names the cause', () => {
    expect(getDecimalError(text)).toBe(expectedError);
  });
});

test.each([
  [0.5, 'mg', '0.5 mg'],
  [1, 'mg', '1 mg'],
  [1000, 'mg', '1,000 mg'],
  [1234.5678, 'mcg', '1,234.5678 mcg'],
  [1e-7, 'mL', '0.0000001 mL'],
  [1, 'units', '1 unit'],
  [10, 'units', '10 units'],
  [4, 'mm', '4.0 mm'],
  [27, '%', '27%'],
])('formatQuantity shows %d %s as %s', (value, unit, expectedText) => {
  expect(formatQuantity(value, unit)).toBe(expectedText);
});

test('formatQuantity rejects a value that is not a number', () => {
  expect(() => formatQuantity(NaN, 'mg')).toThrow(RangeError);
});

test.each([
  ['IN', 'intranasal'],
  ['IM / IN', 'IM / intranasal'],
  ['in or IM', 'intranasal or IM'],
  ['SQ', 'subcut'],
  ['IV IN 100 ML', 'IV IN 100 ML'],
  ['Inhaled', 'Inhaled'],
])('formatRoute shows %p as %p', (route, expectedText) => {
  expect(formatRoute(route)).toBe(expectedText);
});

describe('parseWeight', () => {
  test('reads a decimal comma', () => {
    expect(parseWeight('2,5', 'kg').value).toBe(2.5);
  });

  test('converts 35 lb to a weight that shows as 15.9 kg', () => {
    expect(formatKilograms(parseWeight('35', 'lb').value)).toBe('15.9 kg');
  });

  test.each([
    ['3500', 'kg', 'Enter 0.5 to 300 kg'],
    ['', 'kg', 'Enter 0.5 to 300 kg'],
    ['662', 'lb', 'Enter 1.2 to 661 lb'],
  ])('refuses %p %s with the range', (text, unit, expectedError) => {
    expect(parseWeight(text, unit)).toEqual({
      value: null,
      error: expectedError,
    });
  });
});

test('formatPounds shows 18 kg as 40 lb', () => {
  expect(formatPounds(18)).toBe('40 lb');
});

test('parseInRange refuses a fraction where the range takes integers', () => {
  expect(parseInRange('1.5', RANGES.floorCount).error).toBe(
    'Enter a whole number, 1 to 100',
  );
});

test.each([
  ['6', 'days', '6 days'],
  ['30', 'days', '30 days'],
  ['18', 'months', '18 months'],
  ['1', 'years', '1 year'],
  ['4.5', 'years', '4 years 6 months'],
])('an age of %s %s shows as %s', (text, unit, expectedText) => {
  expect(formatAge(parseAge(text, unit).value)).toBe(expectedText);
});

test.each([
  ['5', '10', 177.8],
  ['6', '', 182.88],
  ['', '40', 101.6],
  ['5', '12', null],
  ['', '', null],
  ['8', '11', null],
])(
  'parseFeetAndInches reads %p ft %p in as %p cm',
  (feetText, inchesText, expectedCm) => {
    expect(parseFeetAndInches(feetText, inchesText).value).toBe(expectedCm);
  },
);
