import Clock from 'lucide-react-native/icons/clock';
import Pill from 'lucide-react-native/icons/pill';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  GroupLabel,
  RowList,
  Screen,
} from '../../../../components';
import { DoseChip } from '../../../../components/dose/DoseChip';
import { PatientBar } from '../../../../components/patient/PatientBar';
import { SetPatientButton } from '../../../../components/patient/SetPatientButton';
import { usePatient } from '../../../../hooks/usePatient';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { spacing } from '../../../../styles';
import { listPatientDoses } from './patientDoses';
import { PatientSummary } from './PatientSummary';

const renderDose = ({ medication, doseRow, heading }) => (
  <View style={styles.dose}>
    {heading && <GroupLabel>{heading}</GroupLabel>}
    <DoseChip
      medication={medication}
      doseRow={doseRow}
      showsIndication={false}
    />
  </View>
);

function PatientDoseList({ patient }) {
  const contentItems = useSelector(selectContentItems);
  const doses = useMemo(
    () => listPatientDoses(contentItems, patient),
    [contentItems, patient],
  );
  return (
    <RowList
      items={doses}
      renderRow={renderDose}
      hasSeparateCards
      header={<PatientSummary patient={patient} />}
      empty={
        <EmptyState
          icon={Pill}
          title="No doses apply"
          message="None of your agency’s published doses is for this patient. Check your protocol."
        />
      }
    />
  );
}

const EXPIRED_STATE = {
  icon: Clock,
  tone: 'warning',
  title: 'Doses are hidden',
  message:
    'Some time has passed. Confirm above that this is the same patient, or set a new one.',
};
const NO_PATIENT_STATE = {
  icon: UserPlus,
  title: 'No patient set',
  message: 'Set an age, a tape color or a weight to see every dose worked out.',
};

export function PatientCardScreen() {
  const { patient, expiredPatient } = usePatient();
  return (
    <Screen
      title="Patient"
      isScrollable={!patient}
      headerContent={<PatientBar />}
      footer={
        patient || expiredPatient ? (
          <SetPatientButton variant="secondary" label="New patient" />
        ) : (
          <SetPatientButton />
        )
      }
    >
      {patient ? (
        <PatientDoseList patient={patient} />
      ) : (
        <EmptyState {...(expiredPatient ? EXPIRED_STATE : NO_PATIENT_STATE)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dose: { gap: spacing.sm },
});
