import { bindUnits } from './quantityText';

test('binds each number to its unit and limit, and to no other word', () => {
  expect(bindUnits('5 mg/kg, max 300 mg, 2 more')).toBe(
    '5\u00A0mg/kg, max\u00A0300\u00A0mg, 2 more',
  );
});
