import { useDispatch } from 'react-redux';
import {
  getCompletedYears,
  getPediatricVitals,
  isInRange,
  POPULATION_LABELS,
  RANGES,
} from '../../../../calculators';
import {
  Card,
  Notice,
  SegmentedControl,
  ThemedText,
} from '../../../../components';
import { AddAgeButton } from '../../../../components/patient/AddAgeButton';
import { overridePopulation } from '../../../../redux/slices/patientSlice';
import { Figures } from '../parts/Figures';
import {
  listTubeFigures,
  listVitalsFigures,
  VITALS_SOURCE,
} from '../pediatric/pediatricFigures';

const POPULATION_OPTIONS = Object.entries(POPULATION_LABELS).map(
  ([value, label]) => ({ value, label: `${label} doses` }),
);

function AgeReferences({ ageMonths }) {
  const ageYears = getCompletedYears(ageMonths);
  return (
    <>
      <Card title="Normal vitals">
        <Figures variant="dose" figures={listVitalsFigures(ageMonths)} />
        <ThemedText variant="caption" color="textMuted">
          {getPediatricVitals(ageMonths).label}. {VITALS_SOURCE}
        </ThemedText>
      </Card>
      <Card title="Tube size">
        {isInRange(ageYears, RANGES.ettAgeYears) ? (
          <Figures variant="dose" figures={listTubeFigures(ageYears)} />
        ) : (
          <ThemedText color="textMuted">
            The formula is for ages 1 to 10. Follow your protocol.
          </ThemedText>
        )}
      </Card>
    </>
  );
}

/** The adult or pediatric override, and a child's vitals and tube sizes. */
export function PatientSummary({ patient }) {
  const dispatch = useDispatch();
  const isPediatric = patient.population === 'pediatric';
  return (
    <>
      <Card>
        <SegmentedControl
          label="Doses to show"
          options={POPULATION_OPTIONS}
          value={patient.population}
          onChange={population => dispatch(overridePopulation(population))}
        />
        {patient.isPopulationOverridden && (
          <Notice
            tone="danger"
            message={`By your agency’s limits this patient is ${isPediatric ? 'an adult' : 'pediatric'}.`}
          />
        )}
        {patient.ageMonths === null && (
          <>
            <ThemedText variant="secondary" color="textMuted">
              {isPediatric
                ? 'Normal vitals, tube sizes and some doses need an age.'
                : 'Some doses need an age.'}
            </ThemedText>
            <AddAgeButton patient={patient} />
          </>
        )}
      </Card>
      {isPediatric && patient.ageMonths !== null && (
        <AgeReferences ageMonths={patient.ageMonths} />
      )}
    </>
  );
}
