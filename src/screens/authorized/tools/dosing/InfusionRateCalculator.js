import { useState } from 'react';
import {
  calculateBagConcentration,
  formatConcentration,
  formatQuantity,
  RANGES,
} from '../../../../calculators';
import { Card, FieldRow } from '../../../../components';
import { WeightField } from '../../../../components/calculator/MeasureFields';
import { NumberField } from '../../../../components/calculator/NumberField';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { ChoiceChips } from '../parts/ChoiceChips';
import { useNumberFields } from '../parts/useNumberFields';
import { createDoseResult } from './doseResult';
import { DropFactorChips } from './DropFactorChips';
import { useDoseSubject } from './useDoseSubject';

const DOSE_RATES = {
  'mcg/kg/min': { unit: 'mcg', doseField: 'dosePerKg' },
  'mcg/min': { unit: 'mcg', doseField: 'fixedDose' },
  'mg/min': { unit: 'mg', doseField: 'fixedDose' },
};
const RATE_OPTIONS = Object.keys(DOSE_RATES).map(rateUnit => ({
  value: rateUnit,
  label: rateUnit,
}));

const FIELDS = {
  dose: { label: 'Dose', range: { min: 0, max: 10000, excludesMin: true } },
  drugMg: { label: 'Drug in bag', range: RANGES.drugMg },
  volumeMl: { label: 'Bag volume', range: RANGES.volumeMl },
};

function createResult(
  { dose, drugMg, volumeMl },
  { unit, doseField },
  doseInput,
) {
  const doseRow = {
    unit,
    isPerMinute: true,
    [doseField]: dose,
    concentrationPerMl: calculateBagConcentration({ drugMg, volumeMl, unit }),
  };
  const result = createDoseResult({ doseRow, ...doseInput });
  const [, pumpFigure, dripFigure] = result.figures;
  return {
    ...result,
    figures: [pumpFigure, dripFigure].filter(Boolean),
    summary: {
      ...result.summary,
      text: pumpFigure.text,
      detail: [pumpFigure.detail, dripFigure?.text].filter(Boolean).join(' · '),
    },
    formulaLines: [
      `${formatQuantity(drugMg, 'mg')} ÷ ${formatQuantity(volumeMl, 'mL')} = ${formatConcentration(doseRow)}`,
      ...result.formulaLines,
    ],
  };
}

export function InfusionRateCalculator({ tool }) {
  const { values, fields } = useNumberFields(FIELDS);
  const { weight, warnings } = useDoseSubject(null);
  const [rateUnit, setRateUnit] = useState(null);
  const [dropFactor, setDropFactor] = useState(null);
  const rate = DOSE_RATES[rateUnit];
  const needsWeight = rate?.doseField === 'dosePerKg';
  const isComplete = values && rate && (!needsWeight || weight.value !== null);
  const weightInput = needsWeight && { weightKg: weight.value, warnings };

  return (
    <CalculatorScreen
      tool={tool}
      usesPatient
      pinsResult
      result={
        isComplete
          ? createResult(values, rate, { ...weightInput, dropFactor })
          : null
      }
      source="Dose per minute × 60 ÷ concentration. Check the dose against your protocol."
    >
      <Card>
        <ChoiceChips
          label="Dose unit"
          hint="Choose the unit of the order"
          options={RATE_OPTIONS}
          value={rateUnit}
          onChange={setRateUnit}
        />
        <NumberField {...fields.dose} unit={rateUnit} />
        {needsWeight && <WeightField input={weight} />}
        <FieldRow>
          <NumberField {...fields.drugMg} />
          <NumberField {...fields.volumeMl} />
        </FieldRow>
        <DropFactorChips value={dropFactor} onChange={setDropFactor} />
      </Card>
    </CalculatorScreen>
  );
}
