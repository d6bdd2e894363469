import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, ConfirmSheet, Notice, Screen } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import {
  lastEventRemoved,
  timerEnded,
} from '../../../../redux/slices/timersSlice';
import { formatRecentTime } from '../../../../utils/dates';
import { TIMER_KINDS } from '../../../../utils/timers';
import {
  CLOCK_CHANGE_MESSAGE,
  formatDuration,
} from '../../../../utils/timerText';
import { AlertsOffNotice } from './AlertsOffNotice';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EventLog } from './EventLog';
import { ButtonRow, LogButton } from './LogButton';

/**
 * The frame of a running timer: `children` over the log, and a footer of
 * `buttonRows` over Undo, `mainButton` and End. Other props go to the Screen.
 */
export function RunningTimerScreen({
  timer,
  buttonRows,
  mainButton,
  children,
  ...screenProps
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isEnding, setIsEnding] = useState(false);
  const { id, kind, events } = timer;
  const lastEvent = events.at(-1);
  // The log can be out of view, so the header confirms each tap.
  const lastEventText = lastEvent && `Logged: ${lastEvent.label}`;
  useAnnouncement(
    lastEvent &&
      `${lastEventText} at ${formatDuration(lastEvent.elapsedSeconds)}`,
  );

  function endTimer() {
    dispatch(timerEnded({ kind, now: Date.now() }));
    navigation.replace('TimerSummary', { id });
  }

  return (
    <DoubleTapGuard>
      <Screen
        title={TIMER_KINDS[kind].title}
        subtitle={
          lastEventText ?? `Started ${formatRecentTime(timer.startedAt)}`
        }
        footer={
          <>
            {buttonRows}
            <ButtonRow>
              <LogButton
                variant="secondary"
                icon={Undo2}
                label="Undo"
                aria-label={lastEvent ? `Undo ${lastEvent.label}` : 'Undo'}
                disabled={!lastEvent}
                onPress={() => dispatch(lastEventRemoved({ kind }))}
              />
              {mainButton}
              <Button
                variant="secondary"
                label="End"
                onPress={() => setIsEnding(true)}
              />
            </ButtonRow>
          </>
        }
        {...screenProps}
      >
        {children}
        {timer.wasClockChanged && <Notice message={CLOCK_CHANGE_MESSAGE} />}
        <EventLog
          timer={timer}
          events={[
            { label: 'Timer started', elapsedSeconds: 0 },
            ...events,
          ].reverse()}
        />
        <AlertsOffNotice />
        <ConfirmSheet
          isVisible={isEnding}
          title="End the timer?"
          message="The clock and its reminders stop, and nothing more can be logged. The summary stays on this phone for 24 hours."
          confirmLabel="End timer"
          cancelLabel="Keep running"
          isDestructive
          onConfirm={endTimer}
          onClose={() => setIsEnding(false)}
        />
      </Screen>
    </DoubleTapGuard>
  );
}
