import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
} from '../../../../components';
import { PinButton } from '../../../../components/pins/PinButton';
import { TIMER_ICONS } from '../../../../components/timers/timerIcons';
import { selectSummaries } from '../../../../redux/slices/timersSlice';
import { startTimer } from '../../../../redux/timerThunks';
import { formatDateAndTime } from '../../../../utils/dates';
import { TIMER_KINDS } from '../../../../utils/timers';
import { formatDuration, formatEventCounts } from '../../../../utils/timerText';
import { AlertsOffNotice } from './AlertsOffNotice';

/** A timer that is not running: what it does, its recent summaries, and Start. */
export function IdleTimerScreen({ kind, toolId, description }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const summaries = useSelector(selectSummaries).filter(
    summary => summary.kind === kind,
  );

  return (
    <Screen
      title={TIMER_KINDS[kind].title}
      actions={<PinButton targetType="tool" targetId={toolId} />}
      footer={
        <Button
          label="Start timer"
          onPress={() => dispatch(startTimer(kind))}
        />
      }
    >
      <EmptyState
        icon={TIMER_ICONS[kind]}
        title="Ready to start"
        message={description}
      />
      <RowGroup label="Last 24 hours">
        {summaries.map(summary => (
          <ListRow
            key={summary.id}
            title={formatDateAndTime(summary.startedAt)}
            subtitle={`${formatDuration(summary.durationSeconds)} · ${formatEventCounts(summary)}`}
            onPress={() =>
              navigation.navigate('TimerSummary', { id: summary.id })
            }
          />
        ))}
      </RowGroup>
      <AlertsOffNotice />
    </Screen>
  );
}
