import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { POPULATION_LABELS } from '../../../calculators';
import { RowGroup, SegmentedControl, ThemedText } from '../../../components';
import { ContentRow } from '../../../components/library/ContentRow';
import { PatientBar } from '../../../components/patient/PatientBar';
import { SetPatientButton } from '../../../components/patient/SetPatientButton';
import { usePatient } from '../../../hooks/usePatient';
import { selectContentItems } from '../../../redux/slices/librarySlice';
import { sortNaturally } from '../../../utils/naturalSort';
import { joinDetails } from '../../../utils/text';
import { MedicationBody } from './body/MedicationBody';
import { SectionsBody } from './body/SectionsBody';
import {
  ContentHistoryRows,
  ContentNotices,
  ContentScreen,
  formatVersion,
} from './ContentScreen';

const POPULATION_OPTIONS = Object.entries(POPULATION_LABELS).map(
  ([value, label]) => ({ value, label }),
);

/** Follows the patient, unless the reader has chosen a population since that patient was set. */
function usePopulation(doseRows, patient) {
  const [choice, setChoice] = useState(null);
  const hasOnlyPediatricRows =
    doseRows.length > 0 &&
    doseRows.every(row => row.population === 'pediatric');
  const defaultPopulation =
    patient?.population ?? (hasOnlyPediatricRows ? 'pediatric' : 'adult');
  return [
    choice?.patient === patient ? choice.population : defaultPopulation,
    population => setChoice({ population, patient }),
  ];
}

export function MedicationDetail({ item }) {
  const items = useSelector(selectContentItems);
  const { patient, expiredPatient } = usePatient();
  const [population, setPopulation] = usePopulation(item.doseRows, patient);
  const linkingItems = useMemo(
    () =>
      sortNaturally(
        items.filter(other =>
          other.medicationLinks.some(link => link.medicationId === item.id),
        ),
        other => other.title,
      ),
    [items, item.id],
  );

  return (
    <ContentScreen
      item={item}
      subtitle={
        joinDetails(item.tags.join(', '), item.body.drugClass) || 'Medication'
      }
      headerContent={
        <>
          <PatientBar />
          <SegmentedControl
            label="Doses for"
            options={POPULATION_OPTIONS}
            value={population}
            onChange={setPopulation}
          />
        </>
      }
    >
      <ContentNotices item={item} />
      <MedicationBody
        item={item}
        population={population}
        dosesFooter={
          !patient &&
          !expiredPatient && (
            <SetPatientButton
              variant="text"
              label="Set patient to see the dose"
              style={styles.setPatient}
            />
          )
        }
      />
      <SectionsBody item={item} />
      <RowGroup label="Used in">
        {linkingItems.map(other => (
          <ContentRow
            key={other.id}
            item={other}
            subtitle={other.body.referenceCode}
          />
        ))}
      </RowGroup>
      <ContentHistoryRows item={item} />
      <ThemedText variant="secondary" color="textMuted" style={styles.version}>
        {formatVersion(item)}
      </ThemedText>
    </ContentScreen>
  );
}

const styles = StyleSheet.create({
  setPatient: { alignSelf: 'flex-start', marginVertical: -8 },
  version: { textAlign: 'center' },
});
