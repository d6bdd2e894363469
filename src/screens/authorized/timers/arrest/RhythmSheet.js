import { useDispatch } from 'react-redux';
import { BottomSheet, Button, FieldRow } from '../../../../components';
import { rhythmIdentified } from '../../../../redux/slices/timersSlice';
import { useSingleTapHandler } from '../parts/DoubleTapGuard';

const RHYTHM_ROWS = [
  ['VF', 'Pulseless VT'],
  ['PEA', 'Asystole'],
];

/** Adds the finding to the rhythm check that was just logged. */
export function RhythmSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const closeWithRhythm = useSingleTapHandler(rhythm => {
    dispatch(rhythmIdentified({ kind: 'arrest', rhythm }));
    onClose();
  });
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Check logged. Which rhythm?"
      onClose={onClose}
    >
      {RHYTHM_ROWS.map(rhythms => (
        <FieldRow key={rhythms[0]}>
          {rhythms.map(rhythm => (
            <Button
              key={rhythm}
              label={rhythm}
              onPress={() => closeWithRhythm(rhythm)}
            />
          ))}
        </FieldRow>
      ))}
      <Button
        variant="secondary"
        label="Skip"
        onPress={() => closeWithRhythm(undefined)}
      />
    </BottomSheet>
  );
}
