import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ThemedText,
} from '../../../components';
import { RemovedItemScreen } from '../../../components/library/RemovedItemScreen';
import { PinButton } from '../../../components/pins/PinButton';
import { useRecentTarget } from '../../../hooks/useRecentTarget';
import { selectHospital } from '../../../redux/slices/librarySlice';
import { selectIsAdmin } from '../../../redux/slices/sessionSlice';
import { joinDetails } from '../../../utils/text';
import { CapabilityBadges } from './CapabilityBadges';
import { calculateDistanceMiles, formatMiles } from './distance';
import { DoorCodeRow } from './DoorCodeRow';
import { useDevicePosition } from './useDevicePosition';
import { useHospitalActions } from './useHospitalActions';

function HospitalDetail({ hospital, navigation }) {
  const { id, name, addressText, capabilities, phones, doorCodeLabels, notes } =
    hospital;
  const isAdmin = useSelector(selectIsAdmin);
  const { callPhone, openDirections } = useHospitalActions(hospital);
  const distanceMiles = calculateDistanceMiles(
    useDevicePosition().position,
    hospital,
  );
  const hasDetails = [capabilities, phones, doorCodeLabels, notes].some(
    field => field?.length > 0,
  );
  useRecentTarget('hospital', id);

  return (
    <Screen
      title={name}
      subtitle={joinDetails(
        addressText,
        distanceMiles !== null && `${formatMiles(distanceMiles)} mi`,
      )}
      actions={
        <>
          {isAdmin && (
            <IconButton
              icon={Pencil}
              label="Edit"
              onPress={() => navigation.navigate('HospitalEditor', { id })}
            />
          )}
          <PinButton targetType="hospital" targetId={id} />
        </>
      }
      footer={
        openDirections && (
          <Button
            icon={Navigation}
            label="Directions"
            onPress={openDirections}
          />
        )
      }
    >
      {capabilities.length > 0 && (
        <Card>
          <CapabilityBadges
            capabilities={capabilities}
            highlighted={capabilities}
          />
        </Card>
      )}
      <RowGroup label="Phones">
        {phones.map((phone, index) => (
          <ListRow
            key={index}
            icon={Phone}
            title={phone.label || 'Phone'}
            subtitle={phone.number}
            accessibilityHint="Calls this number"
            onPress={() => callPhone(phone)}
          />
        ))}
      </RowGroup>
      <RowGroup label="Door codes">
        {doorCodeLabels.map((label, index) => (
          <DoorCodeRow
            key={`${hospital.updatedAt}/${index}`}
            hospitalId={id}
            codeIndex={index}
            label={label || 'Door'}
          />
        ))}
      </RowGroup>
      {notes ? (
        <Card title="Notes">
          <ThemedText>{notes}</ThemedText>
        </Card>
      ) : null}
      {!hasDetails && (
        <Notice
          tone="accent"
          message="No phones, capabilities or door codes have been added yet."
        />
      )}
    </Screen>
  );
}

export function HospitalDetailScreen({ navigation, route }) {
  const hospital = useSelector(state => selectHospital(state, route.params.id));
  return hospital ? (
    <HospitalDetail hospital={hospital} navigation={navigation} />
  ) : (
    <RemovedItemScreen title="Hospital" />
  );
}
