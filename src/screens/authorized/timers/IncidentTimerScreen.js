import Check from 'lucide-react-native/icons/check';
import { useDispatch, useSelector } from 'react-redux';
import { Notice, SegmentedControl } from '../../../components';
import {
  intervalChanged,
  selectTimer,
} from '../../../redux/slices/timersSlice';
import { logEvent } from '../../../redux/timerThunks';
import { countEvents, findLastEvent } from '../../../utils/timers';
import { formatEventCounts } from '../../../utils/timerText';
import { ClockCard } from './parts/ClockCard';
import { IdleTimerScreen } from './parts/IdleTimerScreen';
import { ButtonRow, LogButton } from './parts/LogButton';
import { RunningTimerScreen } from './parts/RunningTimerScreen';

const SCOPE_MESSAGE =
  'This timer alerts nobody else. Only this phone reminds you.';

const INTERVAL_OPTIONS = [10, 15, 20].map(minutes => ({
  value: minutes * 60,
  label: `${minutes} min`,
}));

function RunningIncident({ timer }) {
  const dispatch = useDispatch();
  const { kind } = timer;

  const renderBenchmark = (type, label) => {
    const isLogged = Boolean(findLastEvent(timer, type));
    return (
      <LogButton
        variant="secondary"
        icon={isLogged ? Check : undefined}
        label={label}
        disabled={isLogged}
        onPress={() => dispatch(logEvent(kind, { type, label }))}
      />
    );
  };
  const logPar = () => {
    const label = `PAR ${countEvents(timer, 'par') + 1} complete`;
    dispatch(logEvent(kind, { type: 'par', label }));
  };

  return (
    <RunningTimerScreen
      timer={timer}
      buttonRows={
        <>
          <ButtonRow>
            <LogButton label="PAR complete" onPress={logPar} />
            {renderBenchmark('water', 'Water on the fire')}
          </ButtonRow>
          <ButtonRow>
            {renderBenchmark('search', 'Primary search clear')}
            {renderBenchmark('control', 'Under control')}
          </ButtonRow>
        </>
      }
    >
      <ClockCard timer={timer} countText={formatEventCounts(timer)}>
        <SegmentedControl
          label="Time between PARs"
          options={INTERVAL_OPTIONS}
          value={timer.intervals.par}
          onChange={seconds =>
            dispatch(intervalChanged({ kind, reminderId: 'par', seconds }))
          }
        />
      </ClockCard>
      <Notice tone="accent" message={SCOPE_MESSAGE} />
    </RunningTimerScreen>
  );
}

export function IncidentTimerScreen() {
  const timer = useSelector(state => selectTimer(state, 'incident'));
  return timer ? (
    <RunningIncident timer={timer} />
  ) : (
    <IdleTimerScreen
      kind="incident"
      toolId="incidentTimer"
      description={`A repeating accountability (PAR) reminder, and timed benchmarks. ${SCOPE_MESSAGE}`}
    />
  );
}
