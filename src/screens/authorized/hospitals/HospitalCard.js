import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  FieldRow,
  ThemedText,
  Touchable,
} from '../../../components';
import { sizes, spacing } from '../../../styles';
import { CapabilityBadges } from './CapabilityBadges';
import { formatMiles } from './distance';
import { useHospitalActions } from './useHospitalActions';

const EMERGENCY_LABEL_PATTERN = /\b(emergency|ED|ER)\b/i;

export function HospitalCard({
  hospital,
  distanceMiles,
  highlightedCapabilities,
}) {
  const navigation = useNavigation();
  const { callPhone, openDirections } = useHospitalActions(hospital);
  const emergencyPhone = hospital.phones.find(({ label }) =>
    EMERGENCY_LABEL_PATTERN.test(label),
  );
  const phone = emergencyPhone ?? hospital.phones[0];
  const callLabel = emergencyPhone ? 'Call ED' : 'Call';

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('HospitalDetail', { id: hospital.id })
        }
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <ThemedText variant="bodyBold">{hospital.name}</ThemedText>
            {hospital.addressText ? (
              <ThemedText variant="secondary" color="textMuted">
                {hospital.addressText}
              </ThemedText>
            ) : null}
          </View>
          {distanceMiles !== null && (
            <ThemedText variant="dose" color="doseText">
              {formatMiles(distanceMiles)}
              <ThemedText variant="secondary" color="textMuted">
                {' mi'}
              </ThemedText>
            </ThemedText>
          )}
        </View>
        <CapabilityBadges
          capabilities={hospital.capabilities}
          highlighted={highlightedCapabilities}
        />
      </Touchable>
      {(phone || openDirections) && (
        <FieldRow>
          {phone && (
            <Button
              variant="secondary"
              isCompact
              icon={Phone}
              label={callLabel}
              aria-label={`${callLabel}, ${hospital.name}`}
              onPress={() => callPhone(phone)}
            />
          )}
          {openDirections && (
            <Button
              variant="secondary"
              isCompact
              icon={Navigation}
              label="Directions"
              aria-label={`Directions to ${hospital.name}`}
              onPress={openDirections}
            />
          )}
        </FieldRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, gap: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
});
