import { useState } from 'react';
import {
  calculatePumpPressure,
  formatNumber,
  formatQuantity,
  HOSE_SIZES,
  RANGES,
} from '../../../../calculators';
import { Card, FieldRow } from '../../../../components';
import { UnitControl } from '../../../../components/calculator/MeasureFields';
import { NumberField } from '../../../../components/calculator/NumberField';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { PresetChips } from '../parts/ChoiceChips';
import { useNumberFields } from '../parts/useNumberFields';

const HOSE_OPTIONS = HOSE_SIZES.map(({ label, frictionCoefficient }) => ({
  label,
  value: frictionCoefficient,
}));

// A decimal keypad has no minus key, so the direction carries the sign.
const DIRECTION_OPTIONS = [
  { value: 1, label: 'Up' },
  { value: -1, label: 'Down' },
];

const FIELDS = {
  frictionCoefficient: {
    label: 'Coefficient C',
    range: RANGES.frictionCoefficient,
  },
  lengthFt: { label: 'Hose length', range: RANGES.hoseLengthFt },
  flowGpm: { label: 'Flow', range: RANGES.flowGpm },
  nozzlePsi: { label: 'Nozzle pressure', range: RANGES.nozzlePsi },
  elevationFt: {
    label: 'Elevation',
    range: { ...RANGES.elevationFt, min: 0 },
    initialText: '0',
  },
  appliancePsi: {
    label: 'Appliance loss',
    range: RANGES.appliancePsi,
    initialText: '0',
  },
};

function createResult(values, elevationSign) {
  const {
    frictionCoefficient,
    flowGpm,
    lengthFt,
    nozzlePsi,
    elevationFt,
    appliancePsi,
  } = values;
  const { frictionLossPsi, pumpPsi } = calculatePumpPressure({
    ...values,
    elevationFt: elevationFt * elevationSign,
  });
  const frictionText = formatQuantity(frictionLossPsi, 'psi');
  const pumpText = formatQuantity(pumpPsi, 'psi');
  return {
    figures: [
      { label: 'Pump pressure', text: pumpText },
      { label: 'Friction loss', text: frictionText },
    ],
    notices:
      pumpPsi <= 0
        ? [
            {
              message:
                'The drop alone gives the nozzle pressure or more. Check the elevation.',
            },
          ]
        : [],
    formulaLines: [
      `${formatNumber(frictionCoefficient)} × (${formatQuantity(flowGpm, 'gpm')} ÷ 100)² × (${formatQuantity(lengthFt, 'ft')} ÷ 100) = ${frictionText}`,
      `${formatNumber(nozzlePsi)} nozzle + ${formatNumber(frictionLossPsi)} friction + ${formatNumber(appliancePsi)} appliance ${elevationSign > 0 ? '+' : '−'} 0.5 × ${formatQuantity(elevationFt, 'ft')} = ${pumpText}`,
    ],
  };
}

export function PumpPressureCalculator({ tool }) {
  const { values, fields } = useNumberFields(FIELDS);
  const [elevationSign, setElevationSign] = useState(1);
  return (
    <CalculatorScreen
      tool={tool}
      pinsResult
      result={values && createResult(values, elevationSign)}
      source="Friction loss = C × (gpm ÷ 100)² × (feet ÷ 100), with the usual coefficients. Departments differ, so type your own C."
    >
      <Card>
        <PresetChips
          label="Hose size"
          options={HOSE_OPTIONS}
          field={fields.frictionCoefficient}
        />
        <FieldRow>
          <NumberField {...fields.frictionCoefficient} />
          <NumberField {...fields.lengthFt} />
        </FieldRow>
        <FieldRow>
          <NumberField {...fields.flowGpm} />
          <NumberField {...fields.nozzlePsi} />
        </FieldRow>
        <FieldRow>
          <NumberField {...fields.elevationFt} />
          <UnitControl
            label="Direction from the pump"
            options={DIRECTION_OPTIONS}
            value={elevationSign}
            onChange={setElevationSign}
          />
        </FieldRow>
        <NumberField {...fields.appliancePsi} />
      </Card>
    </CalculatorScreen>
  );
}
