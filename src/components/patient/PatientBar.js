import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ThemedIcon, ThemedText, Touchable } from '..';
import {
  formatKilograms,
  formatPounds,
  POPULATION_LABELS,
} from '../../calculators';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useTheme } from '../../hooks/useTheme';
import { clearPatient, confirmPatient } from '../../redux/slices/patientSlice';
import { radius, sizes, spacing } from '../../styles';
import { formatTimeAgo } from '../../utils/dates';
import { formatWeightSource } from './patientText';
import { SetPatientButton } from './SetPatientButton';

const CLOCK_INTERVAL_MS = 15000;

function useDetailText(patient) {
  // The last tick can predate a patient that was set since.
  const now = Math.max(useNow(CLOCK_INTERVAL_MS), patient.setAt);
  return [
    formatPounds(patient.weightKg),
    patient.isPopulationOverridden
      ? `Treated as ${patient.population}`
      : POPULATION_LABELS[patient.population],
    formatTimeAgo(patient.setAt, now),
  ].join(' · ');
}

function ClearButton({ color }) {
  const dispatch = useDispatch();
  return (
    <Touchable
      aria-label="Clear patient"
      onPress={() => dispatch(clearPatient())}
      style={styles.action}
    >
      <ThemedText variant="secondaryBold" color={color}>
        Clear
      </ThemedText>
    </Touchable>
  );
}

function CurrentPatientBar({ patient }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const weightText = formatKilograms(patient.weightKg);
  const detailText = useDetailText(patient);
  const sourceText = formatWeightSource(patient);
  return (
    <View style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <Touchable
        aria-label={`Patient card: ${weightText} · ${detailText}. ${sourceText}`}
        onPress={() => navigation.navigate('PatientCard')}
        style={styles.summary}
      >
        <ThemedIcon
          icon={patient.population === 'pediatric' ? Baby : User}
          color="onInverse"
          size={22}
        />
        <ThemedText variant="heading" color="onInverse">
          {weightText}
        </ThemedText>
        <View style={styles.details}>
          <ThemedText variant="caption" color="onInverse">
            {detailText}
          </ThemedText>
          <ThemedText variant="captionBold" color="onInverse">
            {sourceText}
          </ThemedText>
        </View>
      </Touchable>
      <ClearButton color="accentOnInverse" />
    </View>
  );
}

/** Asks "Same patient?". One tap on the question confirms `patient`. */
export function ConfirmPatientBar({ patient }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const detailText = `${formatKilograms(patient.weightKg)} · ${useDetailText(patient)}`;
  return (
    <View style={[styles.bar, { backgroundColor: colors.warningTint }]}>
      <Touchable
        aria-label={`Same patient? Yes: ${detailText}`}
        onPress={() => dispatch(confirmPatient())}
        style={styles.summary}
      >
        <View style={styles.details}>
          <ThemedText variant="bodyBold" color="warning">
            Same patient?
          </ThemedText>
          <ThemedText variant="caption">{detailText}</ThemedText>
        </View>
        <View style={[styles.answer, { backgroundColor: colors.accentFill }]}>
          <ThemedText variant="bodyBold" color="onAccent">
            Yes
          </ThemedText>
        </View>
      </Touchable>
      <ClearButton color="warning" />
    </View>
  );
}

/**
 * For a Screen's `headerContent`. Without a patient it is empty, or "Set
 * patient" when `showsSetButton`.
 */
export function PatientBar({ showsSetButton = false }) {
  const { patient, expiredPatient } = usePatient();
  if (patient) {
    return <CurrentPatientBar patient={patient} />;
  }
  if (expiredPatient) {
    return <ConfirmPatientBar patient={expiredPatient} />;
  }
  return showsSetButton ? (
    <SetPatientButton variant="secondary" isCompact />
  ) : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radius.control },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: 6,
  },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  answer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
  },
  action: {
    minWidth: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
