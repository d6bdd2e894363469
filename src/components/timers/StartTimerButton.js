import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '..';
import { selectTimer } from '../../redux/slices/timersSlice';
import { startTimer } from '../../redux/timerThunks';
import { TIMER_KINDS } from '../../utils/timers';
import { TIMER_ICONS } from './timerIcons';

const LABELS = { arrest: 'Arrest timer', incident: 'Incident timer' };

/** Starts the timer of `kind`, unless it is running, and opens it. */
export function StartTimerButton({ kind }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isRunning = useSelector(state => Boolean(selectTimer(state, kind)));
  return (
    <Button
      variant="secondary"
      icon={TIMER_ICONS[kind]}
      label={LABELS[kind]}
      aria-label={`${isRunning ? 'Open' : 'Start'} ${LABELS[kind].toLowerCase()}`}
      onPress={() => {
        dispatch(startTimer(kind));
        navigation.navigate(TIMER_KINDS[kind].routeName);
      }}
    />
  );
}
