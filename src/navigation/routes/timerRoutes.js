import { ArrestSettingsScreen } from '../../screens/authorized/admin/arrest/ArrestSettingsScreen';
import { ArrestTimerScreen } from '../../screens/authorized/timers/ArrestTimerScreen';
import { IncidentTimerScreen } from '../../screens/authorized/timers/IncidentTimerScreen';
import { TimerSummaryScreen } from '../../screens/authorized/timers/TimerSummaryScreen';

export const stackRoutes = {
  ArrestTimer: ArrestTimerScreen,
  IncidentTimer: IncidentTimerScreen,
  TimerSummary: TimerSummaryScreen,
};

export const adminRoutes = { ArrestSettings: ArrestSettingsScreen };
