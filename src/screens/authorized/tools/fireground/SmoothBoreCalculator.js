import {
  calculateSmoothBoreFlow,
  formatQuantity,
  RANGES,
} from '../../../../calculators';
import { Card, FieldRow } from '../../../../components';
import { NumberField } from '../../../../components/calculator/NumberField';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { PresetChips } from '../parts/ChoiceChips';
import { useNumberFields } from '../parts/useNumberFields';

const TIP_OPTIONS = [
  { label: '7/8', value: 0.875 },
  { label: '15/16', value: 0.9375 },
  { label: '1', value: 1 },
  { label: '1 1/8', value: 1.125 },
  { label: '1 1/4', value: 1.25 },
  { label: '1 3/8', value: 1.375 },
  { label: '1 1/2', value: 1.5 },
  { label: '1 3/4', value: 1.75 },
  { label: '2', value: 2 },
];
const PRESSURE_OPTIONS = [
  { label: 'Handline, 50 psi', value: 50 },
  { label: 'Master stream, 80 psi', value: 80 },
];

const FIELDS = {
  diameterIn: { label: 'Tip diameter', range: RANGES.diameterIn },
  nozzlePsi: { label: 'Nozzle pressure', range: RANGES.tipPsi },
};

function createResult({ diameterIn, nozzlePsi }) {
  const { flowGpm } = calculateSmoothBoreFlow({ diameterIn, nozzlePsi });
  const flowText = formatQuantity(flowGpm, 'gpm');
  return {
    figures: [{ label: 'Flow', text: flowText }],
    formulaLines: [
      `29.7 × (${formatQuantity(diameterIn, 'in')})² × √${formatQuantity(nozzlePsi, 'psi')} = ${flowText}`,
    ],
  };
}

export function SmoothBoreCalculator({ tool }) {
  const { values, fields } = useNumberFields(FIELDS);
  return (
    <CalculatorScreen
      tool={tool}
      result={values && createResult(values)}
      source="Smooth-bore discharge formula: 29.7 × diameter² × √(nozzle pressure)."
    >
      <Card>
        <PresetChips
          label="Tip size, inches"
          options={TIP_OPTIONS}
          field={fields.diameterIn}
        />
        <PresetChips
          label="Usual pressure"
          options={PRESSURE_OPTIONS}
          field={fields.nozzlePsi}
        />
        <FieldRow>
          <NumberField {...fields.diameterIn} />
          <NumberField {...fields.nozzlePsi} />
        </FieldRow>
      </Card>
    </CalculatorScreen>
  );
}
