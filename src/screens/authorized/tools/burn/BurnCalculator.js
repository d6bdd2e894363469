import { StyleSheet, View } from 'react-native';
import {
  BURN_STARTING_RATES,
  calculateBurnArea,
  calculateParkland,
  formatFormulaWeight,
  formatNumber,
  formatQuantity,
  getCompletedYears,
  roundToPlaces,
  RULE_OF_NINES_MIN_AGE_YEARS,
} from '../../../../calculators';
import { Card, SegmentedControl, ThemedText } from '../../../../components';
import { WeightField } from '../../../../components/calculator/MeasureFields';
import { usePatient } from '../../../../hooks/usePatient';
import {
  usePatientFindings,
  usePatientScopedState,
  useWeightInput,
} from '../../../../hooks/usePatientInputs';
import { spacing } from '../../../../styles';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { ChoiceChips } from '../parts/ChoiceChips';
import { BurnAreaCard } from './BurnAreaCard';
import { BURN_SURFACES, getBurnedFractions } from './burnSurfaces';

const CHART_OPTIONS = [
  { value: 'adult', label: 'Adult' },
  { value: 'child', label: 'Child, under 16' },
];
const CHART_NAMES = { adult: 'Rule of nines', child: 'Lund-Browder' };

// Each value is the first age of a Lund-Browder column.
const AGE_OPTIONS = [
  { value: 0, label: 'Under 1' },
  { value: 1, label: '1–4' },
  { value: 5, label: '5–9' },
  { value: 10, label: '10–14' },
  { value: 15, label: '15' },
];

/** The chart and age column that fit `patient`. The column is null without an age. */
function getPatientChart(patient) {
  if (!Number.isFinite(patient?.ageMonths)) {
    return {
      chart: patient?.population === 'pediatric' ? 'child' : 'adult',
      childAgeYears: null,
    };
  }
  const ageYears = getCompletedYears(patient.ageMonths);
  return ageYears >= RULE_OF_NINES_MIN_AGE_YEARS
    ? { chart: 'adult', childAgeYears: null }
    : {
        chart: 'child',
        childAgeYears: AGE_OPTIONS.filter(
          ({ value }) => value <= ageYears,
        ).pop().value,
      };
}

function createResult({ chart, ageYears, burnedFractions, weightKg }) {
  const calculatePercent = fractions =>
    calculateBurnArea({ ageYears, burnedFractions: fractions }).tbsaPercent;
  const tbsaPercent = calculatePercent(burnedFractions);
  const exactAreaText = formatQuantity(tbsaPercent, '%');
  const areaText = formatQuantity(roundToPlaces(tbsaPercent, 1), '%');
  const sumText = Object.entries(burnedFractions)
    .map(([region, fraction]) =>
      formatNumber(calculatePercent({ [region]: fraction })),
    )
    .join(' + ');
  const areaFigure = { label: 'Burned area', text: `${areaText} TBSA` };
  const areaLine = `${CHART_NAMES[chart]}: ${sumText} = ${exactAreaText}`;
  if (weightKg === null) {
    return {
      figures: [areaFigure],
      summary: { text: areaFigure.text, detail: 'Add a weight for fluids' },
      formulaLines: [areaLine],
    };
  }

  const { totalMl, first8HoursMl } = calculateParkland({
    weightKg,
    tbsaPercent,
  });
  const firstText = formatQuantity(first8HoursMl, 'mL');
  const totalText = formatQuantity(totalMl, 'mL');
  return {
    figures: [
      { label: 'First 8 h from burn', text: firstText },
      { label: 'Total in 24 h', text: totalText },
      areaFigure,
    ],
    figureVariant: 'dose',
    summary: { text: areaFigure.text, detail: `${firstText} in first 8 h` },
    formulaLines: [
      areaLine,
      `Parkland: 4 mL × ${formatFormulaWeight(weightKg)} × ${exactAreaText} TBSA = ${totalText}`,
      'Half is given in the first 8 h, counted from the time of the burn.',
    ],
  };
}

function StartingRatesCard() {
  return (
    <Card title="Starting rates">
      {BURN_STARTING_RATES.map(({ label, mlPerHour }) => (
        <View key={label} accessible style={styles.rateRow}>
          <ThemedText>{label}</ThemedText>
          <ThemedText variant="bodyBold">
            {formatQuantity(mlPerHour, 'mL/h')}
          </ThemedText>
        </View>
      ))}
    </Card>
  );
}

export function BurnCalculator({ tool }) {
  const { patient } = usePatient();
  const weight = useWeightInput(patient);
  const [choices, setChoices] = usePatientScopedState(patient, null);
  const { chart, childAgeYears } = choices ?? getPatientChart(patient);
  // The charts divide the body differently, so each keeps its own marks.
  const [marksByChart, setMarksByChart] = usePatientFindings({
    adult: {},
    child: {},
  });

  const ageYears =
    chart === 'adult' ? RULE_OF_NINES_MIN_AGE_YEARS : childAgeYears;
  const burnedFractions = getBurnedFractions(
    BURN_SURFACES[chart],
    marksByChart[chart],
  );
  const isComplete =
    ageYears !== null && Object.keys(burnedFractions).length > 0;

  return (
    <CalculatorScreen
      tool={tool}
      title="Burn assessment"
      subtitle="Partial and full thickness only"
      usesPatient
      pinsResult
      result={
        isComplete
          ? createResult({
              chart,
              ageYears,
              burnedFractions,
              weightKg: weight.value,
            })
          : null
      }
      pendingText={
        ageYears === null ? 'Choose the child’s age' : 'Tap the burned areas'
      }
      source={`${CHART_NAMES[chart]}; Parkland formula. Starting rates are the American Burn Association’s.`}
      headerContent={
        <SegmentedControl
          label="Body chart"
          options={CHART_OPTIONS}
          value={chart}
          onChange={nextChart =>
            setChoices({ chart: nextChart, childAgeYears })
          }
        />
      }
      afterResult={<StartingRatesCard />}
    >
      {chart === 'child' && (
        <Card>
          <ChoiceChips
            label="Age in years"
            hint="Choose an age"
            options={AGE_OPTIONS}
            value={childAgeYears}
            onChange={years => setChoices({ chart, childAgeYears: years })}
          />
        </Card>
      )}
      <BurnAreaCard
        surfaces={BURN_SURFACES[chart]}
        marks={marksByChart[chart]}
        onChangeMarks={marks =>
          setMarksByChart({ ...marksByChart, [chart]: marks })
        }
      />
      <Card>
        <WeightField input={weight} />
      </Card>
    </CalculatorScreen>
  );
}

const styles = StyleSheet.create({
  rateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
