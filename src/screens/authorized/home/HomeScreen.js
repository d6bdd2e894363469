import Pin from 'lucide-react-native/icons/pin';
import { useMemo } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { FieldRow, ModeToggle, Screen } from '../../../components';
import { ReviewList } from '../../../components/changes/ReviewList';
import { SyncedEmptyState } from '../../../components/library/SyncedEmptyState';
import { AlertPermissionCard } from '../../../components/notifications/AlertPermissionCard';
import { NotificationBell } from '../../../components/notifications/NotificationBell';
import { SetupGuide } from '../../../components/onboarding/SetupGuide';
import { PatientBar } from '../../../components/patient/PatientBar';
import { SetPatientButton } from '../../../components/patient/SetPatientButton';
import { StartTimerButton } from '../../../components/timers/StartTimerButton';
import { useNow } from '../../../hooks/useNow';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { selectPins } from '../../../redux/pinThunks';
import { selectMode } from '../../../redux/slices/preferencesSlice';
import { selectOrganization } from '../../../redux/slices/sessionSlice';
import { selectSyncStatus } from '../../../redux/slices/syncSlice';
import { PinGrid } from './PinGrid';
import { RecentList } from './RecentList';
import { SearchButton } from './SearchButton';
import { SyncProgressCard } from './SyncProgressCard';
import { formatSyncSummary } from './syncSummary';

const CLOCK_INTERVAL_MS = 30_000;

export function HomeScreen({ navigation }) {
  const now = useNow(CLOCK_INTERVAL_MS);
  const syncSummary = useSelector(state =>
    formatSyncSummary(selectSyncStatus(state), now),
  );
  const organization = useSelector(selectOrganization);
  const mode = useSelector(selectMode);
  const allPins = useSelector(selectPins);
  const pins = useMemo(
    () => allPins.filter(pin => pin.mode === mode),
    [allPins, mode],
  );
  const refresh = useSyncRefresh();
  const scrollViewRef = useAnimatedRef();
  const isMedical = mode === 'medical';

  return (
    <Screen
      title={organization?.name}
      subtitle={syncSummary}
      actions={<NotificationBell />}
      headerContent={
        <>
          <ModeToggle />
          {isMedical && <PatientBar />}
        </>
      }
      refresh={refresh}
      scrollProps={{ ref: scrollViewRef }}
    >
      <SearchButton mode={mode} />
      <FieldRow>
        {isMedical && <SetPatientButton />}
        <StartTimerButton kind={isMedical ? 'arrest' : 'incident'} />
      </FieldRow>
      <SyncProgressCard />
      <SetupGuide />
      {pins.length > 0 ? (
        <PinGrid key={mode} pins={pins} scrollViewRef={scrollViewRef} />
      ) : (
        <SyncedEmptyState
          icon={Pin}
          title="Nothing pinned yet"
          message="Pin items from any screen with the pin icon"
          actionLabel="Browse the library"
          onAction={() => navigation.navigate('Library')}
        />
      )}
      <ReviewList />
      <RecentList mode={mode} pins={pins} />
      <AlertPermissionCard />
    </Screen>
  );
}
