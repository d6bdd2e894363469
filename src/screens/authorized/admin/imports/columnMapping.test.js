import { assignColumn, listColumns } from './columnMapping';

test('takes a column away from the field that had it', () => {
  expect(assignColumn({ minDose: 3, maxDose: 4 }, 3, 'maxDose')).toEqual({
    minDose: null,
    maxDose: 3,
  });
});

test('names a column without a header by its letters, and omits empty ones', () => {
  const columns = [
    ...Array(27).fill({ header: '', sample: '' }),
    { header: '', sample: '10' },
  ];

  const names = listColumns({ columns, fields: [] }, {}).map(
    ({ name }) => name,
  );

  expect(names).toEqual(['Column AB']);
});
