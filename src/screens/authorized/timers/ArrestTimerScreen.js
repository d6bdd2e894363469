import { useSelector } from 'react-redux';
import { selectTimer } from '../../../redux/slices/timersSlice';
import { RunningArrest } from './arrest/RunningArrest';
import { IdleTimerScreen } from './parts/IdleTimerScreen';

export function ArrestTimerScreen() {
  const timer = useSelector(state => selectTimer(state, 'arrest'));
  return timer ? (
    <RunningArrest timer={timer} />
  ) : (
    <IdleTimerScreen
      kind="arrest"
      toolId="arrestTimer"
      description="Times rhythm checks and epinephrine, shows your agency’s doses, and keeps a timed log."
    />
  );
}
