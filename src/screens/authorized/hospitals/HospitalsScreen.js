import Hospital from 'lucide-react-native/icons/hospital';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  IconButton,
  ListRow,
  RowGroup,
  RowList,
  Screen,
} from '../../../components';
import { SyncedEmptyState } from '../../../components/library/SyncedEmptyState';
import { useServices } from '../../../hooks/useServices';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { selectHospitals } from '../../../redux/slices/librarySlice';
import { selectIsAdmin } from '../../../redux/slices/sessionSlice';
import { CapabilityFilter } from './CapabilityFilter';
import { sortHospitals } from './distance';
import { HospitalCard } from './HospitalCard';
import {
  EMPTY_FILTER,
  listFilterCapabilities,
  matchesFilter,
} from './hospitalFilter';
import { useDevicePosition } from './useDevicePosition';

function getSubtitle(permission, position) {
  if (position) {
    return 'Nearest first, straight-line distance';
  }
  return permission === 'granted'
    ? 'By name until your location is found'
    : 'By name';
}

export function HospitalsScreen({ navigation }) {
  const { linking } = useServices();
  const hospitals = useSelector(selectHospitals);
  const isAdmin = useSelector(selectIsAdmin);
  const refresh = useSyncRefresh();
  const { permission, position, requestPermission } = useDevicePosition();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const entries = useMemo(
    () =>
      sortHospitals(
        hospitals.filter(hospital => matchesFilter(hospital, filter)),
        position,
      ),
    [hospitals, filter, position],
  );
  const hasHospitals = hospitals.length > 0;
  const addHospital = () => navigation.navigate('HospitalEditor', {});

  const header = (
    <>
      <CapabilityFilter filter={filter} onChange={setFilter} />
      <RowGroup>
        {permission === 'undetermined' && (
          <ListRow
            icon={LocateFixed}
            title="Show nearest first"
            subtitle="Uses your location, which stays on this phone"
            onPress={requestPermission}
          />
        )}
      </RowGroup>
    </>
  );
  const footer = entries.length > 0 && permission === 'denied' && (
    <RowGroup>
      <ListRow
        icon={LocateOff}
        tone="neutral"
        title="Location is off"
        subtitle="Allow it in Settings to see distances"
        onPress={() => linking.openSettings()}
      />
    </RowGroup>
  );
  const empty = hasHospitals ? (
    <EmptyState
      icon={ListFilter}
      title="No hospital matches"
      message="None has all of the capabilities you chose."
      actionLabel="Clear filters"
      onAction={() => setFilter(EMPTY_FILTER)}
    />
  ) : (
    <SyncedEmptyState
      icon={Hospital}
      title="No hospitals yet"
      message={
        isAdmin
          ? 'Add the hospitals your crews transport to.'
          : 'They appear here when your admin adds them.'
      }
      actionLabel={isAdmin && 'Add a hospital'}
      onAction={addHospital}
    />
  );

  return (
    <Screen
      title="Hospitals"
      subtitle={hasHospitals && getSubtitle(permission, position)}
      isScrollable={!hasHospitals}
      refresh={refresh}
      actions={
        <>
          {isAdmin && (
            <IconButton
              icon={Plus}
              label="Add hospital"
              onPress={addHospital}
            />
          )}
          <IconButton
            icon={Search}
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }
    >
      {hasHospitals ? (
        <RowList
          // A new order starts at its top, with no recycled row out of reading order.
          key={position ? 'distance' : 'name'}
          hasSeparateCards
          items={entries}
          keyExtractor={entry => entry.hospital.id}
          renderRow={entry => (
            <HospitalCard
              {...entry}
              highlightedCapabilities={listFilterCapabilities(filter)}
            />
          )}
          {...{ header, footer, empty }}
          {...refresh}
        />
      ) : (
        empty
      )}
    </Screen>
  );
}
