import { render, screen } from '@testing-library/react-native';
import { buildDoseRow, buildMedication } from '../../../tests/support/builders';
import { DoseChip } from './DoseChip';

test.each([{ unit: 'mmol' }, { dosePerSquareMeter: 2 }])(
  'a row with %j asks for an update and shows no number',
  fields => {
    render(
      <DoseChip
        medication={buildMedication()}
        doseRow={buildDoseRow(fields)}
      />,
    );

    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
    expect(screen.queryByText(/\d/)).toBeNull();
  },
);

test('a medication that is not in the cache is not available', () => {
  render(<DoseChip />);

  expect(screen.getByText('Medication not available')).toBeOnTheScreen();
});
