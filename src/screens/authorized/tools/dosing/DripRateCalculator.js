import { useState } from 'react';
import {
  calculateDripRate,
  formatQuantity,
  RANGES,
} from '../../../../calculators';
import { Card, FieldRow } from '../../../../components';
import { NumberField } from '../../../../components/calculator/NumberField';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { useNumberFields } from '../parts/useNumberFields';
import { DropFactorChips } from './DropFactorChips';

const FIELDS = {
  volumeMl: { label: 'Volume', range: RANGES.volumeMl },
  durationMinutes: { label: 'Time', range: RANGES.durationMinutes },
};

function createResult({ volumeMl, durationMinutes, dropFactor }) {
  const { dropsPerMinute } = calculateDripRate({
    volumeMl,
    durationMinutes,
    dropFactor,
  });
  const rateText = formatQuantity(dropsPerMinute, 'gtt/min');
  return {
    figures: [{ label: 'Drip rate', text: rateText }],
    notices:
      dropsPerMinute < 1
        ? [{ message: 'Under one drop a minute. Check the volume and time.' }]
        : [],
    formulaLines: [
      `${formatQuantity(volumeMl, 'mL')} × ${dropFactor} gtt/mL ÷ ${formatQuantity(durationMinutes, 'min')} = ${rateText}`,
    ],
  };
}

export function DripRateCalculator({ tool }) {
  const { values, fields } = useNumberFields(FIELDS);
  const [dropFactor, setDropFactor] = useState(null);
  return (
    <CalculatorScreen
      tool={tool}
      result={
        values && dropFactor ? createResult({ ...values, dropFactor }) : null
      }
      source="Volume × drop factor ÷ minutes, rounded to a whole drop."
    >
      <Card>
        <FieldRow>
          <NumberField {...fields.volumeMl} />
          <NumberField {...fields.durationMinutes} />
        </FieldRow>
        <DropFactorChips value={dropFactor} onChange={setDropFactor} />
      </Card>
    </CalculatorScreen>
  );
}
