import {
  calculateFireFlow,
  formatQuantity,
  isFireFlowReliable,
  RANGES,
} from '../../../../calculators';
import { Card, FieldRow } from '../../../../components';
import { NumberField } from '../../../../components/calculator/NumberField';
import { formatCount } from '../../../../utils/text';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { PresetChips } from '../parts/ChoiceChips';
import { useNumberFields } from '../parts/useNumberFields';

const INVOLVEMENT_OPTIONS = [10, 25, 50, 75, 100].map(percent => ({
  value: percent,
  label: `${percent}%`,
}));

const FIELDS = {
  lengthFt: { label: 'Length', range: RANGES.buildingSideFt },
  widthFt: { label: 'Width', range: RANGES.buildingSideFt },
  floorCount: { label: 'Floors', range: RANGES.floorCount, initialText: '1' },
  exposureCount: {
    label: 'Exposures',
    range: RANGES.exposureCount,
    initialText: '0',
  },
  involvementPercent: {
    label: 'Involvement',
    range: RANGES.involvementPercent,
  },
};

function createResult(values) {
  const { lengthFt, widthFt, floorCount, exposureCount, involvementPercent } =
    values;
  const { flowGpm } = calculateFireFlow(values);
  const flowText = formatQuantity(flowGpm, 'gpm');
  return {
    figures: [{ label: 'Needed fire flow', text: flowText }],
    notices: isFireFlowReliable({ involvementPercent, flowGpm })
      ? []
      : [
          {
            message:
              'The formula is unreliable above 50% involvement or 1,000 gpm.',
          },
        ],
    formulaLines: [
      `${formatQuantity(lengthFt, 'ft')} × ${formatQuantity(widthFt, 'ft')} ÷ 3 × ${formatCount(floorCount, 'floor')} × (1 + 0.25 × ${formatCount(exposureCount, 'exposure')}) × ${formatQuantity(involvementPercent, '%')} = ${flowText}`,
    ],
  };
}

export function FireFlowCalculator({ tool }) {
  const { values, fields } = useNumberFields(FIELDS);
  return (
    <CalculatorScreen
      tool={tool}
      result={values && createResult(values)}
      source="National Fire Academy fire flow formula."
    >
      <Card>
        <FieldRow>
          <NumberField {...fields.lengthFt} />
          <NumberField {...fields.widthFt} />
        </FieldRow>
        <FieldRow>
          <NumberField {...fields.floorCount} />
          <NumberField {...fields.exposureCount} />
        </FieldRow>
        <PresetChips
          label="Share of the building on fire"
          options={INVOLVEMENT_OPTIONS}
          field={fields.involvementPercent}
        />
        <NumberField {...fields.involvementPercent} />
      </Card>
    </CalculatorScreen>
  );
}
