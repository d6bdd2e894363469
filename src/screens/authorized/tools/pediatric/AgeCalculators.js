import {
  formatAge,
  getCompletedYears,
  getPediatricVitals,
  isInRange,
  RANGES,
} from '../../../../calculators';
import { Card, FieldMessage } from '../../../../components';
import { ChoiceGrid } from '../../../../components/calculator/ChoiceGrid';
import { usePatient } from '../../../../hooks/usePatient';
import { usePatientScopedState } from '../../../../hooks/usePatientInputs';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import {
  listTubeFigures,
  listVitalsFigures,
  VITALS_SOURCE,
} from './pediatricFigures';

const listYearOptions = maxYears =>
  Array.from({ length: maxYears }, (_, index) => ({
    value: (index + 1) * 12,
    title: `${index + 1} yr`,
    label: formatAge((index + 1) * 12),
  }));

const ETT_OPTIONS = listYearOptions(RANGES.ettAgeYears.max);
const VITALS_OPTIONS = [
  { value: 0, title: '<1 mo', label: 'Under 1 month' },
  { value: 1, title: 'Infant', caption: '1–11 mo' },
  ...listYearOptions(11),
  { value: 144, title: '12+ yr', label: '12 years and over' },
];

/** The chosen age in months, which is the patient's until a tile is pressed. */
function useAgeChoice() {
  const { patient } = usePatient();
  const [chosenAgeMonths, setAgeMonths] = usePatientScopedState(patient, null);
  return [chosenAgeMonths ?? patient?.ageMonths ?? null, setAgeMonths];
}

function AgeCard({ options, ageMonths, error, onSelect }) {
  const selectedOption =
    ageMonths !== null &&
    options.filter(option => option.value <= ageMonths).pop();
  return (
    <Card title="Age">
      <ChoiceGrid
        label="Age"
        options={options}
        value={selectedOption ? selectedOption.value : null}
        maxColumnCount={5}
        minTileWidth={56}
        onSelect={onSelect}
      />
      {ageMonths === null && (
        <FieldMessage error={error} hint="Choose an age" />
      )}
    </Card>
  );
}

function createTubeResult(ageYears) {
  const [cuffed, uncuffed] = listTubeFigures(ageYears);
  return {
    figures: [cuffed, uncuffed],
    formulaLines: [
      `Cuffed: ${ageYears} ÷ 4 + 3.5 = ${cuffed.text}`,
      `Uncuffed: ${ageYears} ÷ 4 + 4 = ${uncuffed.text}`,
      'Depth in cm = 3 × inner diameter',
    ],
  };
}

export function EttSizeCalculator({ tool }) {
  const [ageMonths, setAgeMonths] = useAgeChoice();
  const ageYears = ageMonths === null ? null : getCompletedYears(ageMonths);
  const isCovered = isInRange(ageYears, RANGES.ettAgeYears);
  return (
    <CalculatorScreen
      tool={tool}
      usesPatient
      result={isCovered ? createTubeResult(ageYears) : null}
      source="Age-based tube formulas, for ages 1 to 10. Confirm placement as your protocol directs."
    >
      <AgeCard
        options={ETT_OPTIONS}
        ageMonths={isCovered ? ageMonths : null}
        error={
          ageMonths !== null &&
          `The formula is for ages 1 to 10, not ${formatAge(ageMonths)}`
        }
        onSelect={setAgeMonths}
      />
    </CalculatorScreen>
  );
}

function createVitalsResult(ageMonths) {
  return {
    figures: listVitalsFigures(ageMonths),
    figureVariant: 'dose',
    formulaLines: [
      `Age band: ${getPediatricVitals(ageMonths).label}`,
      'Hypotension from 1 to 9 years = 70 + 2 × age',
    ],
  };
}

export function PediatricVitalsCalculator({ tool }) {
  const [ageMonths, setAgeMonths] = useAgeChoice();
  return (
    <CalculatorScreen
      tool={tool}
      usesPatient
      result={ageMonths === null ? null : createVitalsResult(ageMonths)}
      source={VITALS_SOURCE}
    >
      <AgeCard
        options={VITALS_OPTIONS}
        ageMonths={ageMonths}
        onSelect={setAgeMonths}
      />
    </CalculatorScreen>
  );
}
