import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useClockValue } from '../../hooks/useClockValue';
import { useTheme } from '../../hooks/useTheme';
import { selectRunningTimers } from '../../redux/slices/timersSlice';
import { contentColumn, sizes, spacing } from '../../styles';
import { listDueReminders, TIMER_KINDS } from '../../utils/timers';
import { formatTimerStatus } from '../../utils/timerText';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import { TIMER_ICONS } from './timerIcons';

function TimerBar({ timer }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const statusText = useClockValue(now => formatTimerStatus(timer, now));
  const isDue = useClockValue(now => listDueReminders(timer, now).length > 0);
  const { title, routeName } = TIMER_KINDS[timer.kind];
  const color = isDue ? 'onStatus' : 'onAccent';

  return (
    <Touchable
      aria-label={`${title} timer: ${statusText}`}
      onPress={() => navigation.navigate(routeName, undefined, { pop: true })}
      style={{ backgroundColor: isDue ? colors.danger : colors.accentFill }}
    >
      <View style={styles.row}>
        <ThemedIcon icon={TIMER_ICONS[timer.kind]} color={color} size={22} />
        <View style={styles.texts}>
          <ThemedText variant="captionBold" color={color}>
            {title}
          </ThemedText>
          <ThemedText variant="bodyBold" color={color}>
            {statusText}
          </ThemedText>
        </View>
        <ThemedIcon icon={ChevronRight} color={color} size={20} />
      </View>
    </Touchable>
  );
}

/** The countdown of each running timer, on every screen but that timer's own. */
export function RunningTimerBar() {
  const route = useRoute();
  return useSelector(selectRunningTimers)
    .filter(timer => TIMER_KINDS[timer.kind].routeName !== route.name)
    .map(timer => <TimerBar key={timer.kind} timer={timer} />);
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
