import { useState } from 'react';
import {
  calculateOxygenDuration,
  CYLINDER_FACTORS,
  formatQuantity,
  RANGES,
  RESIDUAL_PRESSURE_PSI,
} from '../../../../calculators';
import { Card, FieldRow } from '../../../../components';
import { NumberField } from '../../../../components/calculator/NumberField';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { ChoiceChips } from '../parts/ChoiceChips';
import { useNumberFields } from '../parts/useNumberFields';

const CYLINDER_OPTIONS = Object.keys(CYLINDER_FACTORS).map(size => ({
  value: size,
  label: size,
}));

const FIELDS = {
  pressurePsi: { label: 'Pressure', range: RANGES.pressurePsi },
  flowLpm: { label: 'Flow', range: RANGES.flowLpm },
};

function createResult({ cylinderSize, pressurePsi, flowLpm }) {
  const { durationMinutes } = calculateOxygenDuration({
    cylinderSize,
    pressurePsi,
    flowLpm,
  });
  const hourCount = Math.floor(durationMinutes / 60);
  const durationText =
    durationMinutes === 0
      ? 'Under 1 min'
      : formatQuantity(durationMinutes, 'min');
  return {
    figures: [
      {
        label: 'Oxygen left',
        text: durationText,
        detail:
          hourCount > 0 ? `${hourCount} h ${durationMinutes % 60} min` : null,
      },
    ],
    formulaLines: [
      `(${formatQuantity(pressurePsi, 'psi')} − ${RESIDUAL_PRESSURE_PSI}) × ${CYLINDER_FACTORS[cylinderSize]} ÷ ${formatQuantity(flowLpm, 'L/min')} = ${durationText}`,
    ],
  };
}

export function OxygenDurationCalculator({ tool }) {
  const { values, fields } = useNumberFields(FIELDS);
  const [cylinderSize, setCylinderSize] = useState(null);
  return (
    <CalculatorScreen
      tool={tool}
      result={
        values && cylinderSize
          ? createResult({ ...values, cylinderSize })
          : null
      }
      source={`Standard cylinder factors, with a ${RESIDUAL_PRESSURE_PSI} psi reserve. Rounded down.`}
    >
      <Card>
        <ChoiceChips
          label="Cylinder"
          hint="Choose a size"
          options={CYLINDER_OPTIONS}
          value={cylinderSize}
          onChange={setCylinderSize}
        />
        <FieldRow>
          <NumberField {...fields.pressurePsi} />
          <NumberField {...fields.flowLpm} />
        </FieldRow>
      </Card>
    </CalculatorScreen>
  );
}
