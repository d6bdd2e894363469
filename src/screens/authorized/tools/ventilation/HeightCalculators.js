import { useState } from 'react';
import {
  calculateIdealBodyWeight,
  calculateTidalVolume,
  convertCmToInches,
  DEVINE_BASE_WEIGHT_KG,
  formatNumber,
  formatPounds,
  formatQuantity,
  formatRange,
  RANGES,
  roundToPlaces,
} from '../../../../calculators';
import { Card, Notice } from '../../../../components';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { ChoiceChips } from '../parts/ChoiceChips';
import { HeightField, useHeightInput } from '../parts/HeightField';

const SEX_OPTIONS = [
  { value: 'male', label: 'Male' },
  { value: 'female', label: 'Female' },
];

function createWeightResult({ sex, heightCm }) {
  const { weightKg } = calculateIdealBodyWeight({ sex, heightCm });
  const weightText = formatQuantity(weightKg, 'kg');
  const inchesText = formatNumber(
    roundToPlaces(convertCmToInches(heightCm), 2),
  );
  return {
    figures: [
      {
        label: 'Ideal body weight',
        text: weightText,
        detail: formatPounds(weightKg),
      },
    ],
    formulaLines: [
      `${DEVINE_BASE_WEIGHT_KG[sex]} + 2.3 × (${inchesText} in − 60) = ${weightText}`,
    ],
  };
}

function createTidalVolumeResult(input) {
  const { minMl, maxMl } = calculateTidalVolume(input);
  const volumeText = formatRange(minMl, maxMl, 'mL');
  const {
    figures: [weightFigure],
    formulaLines,
  } = createWeightResult(input);
  return {
    figures: [
      {
        label: 'Tidal volume',
        text: volumeText,
        detail: `for an ideal body weight of ${weightFigure.text}`,
      },
    ],
    formulaLines: [
      ...formulaLines,
      `6–8 mL/kg × ${weightFigure.text} = ${volumeText}`,
    ],
  };
}

function HeightCalculator({ tool, source, createResult }) {
  const [sex, setSex] = useState(null);
  const height = useHeightInput();
  const heightCm = height.value;
  const isTooShort = heightCm !== null && heightCm < RANGES.heightCm.min;
  const isComplete = sex !== null && heightCm !== null && !isTooShort;

  return (
    <CalculatorScreen
      tool={tool}
      source={source}
      result={isComplete ? createResult({ sex, heightCm }) : null}
    >
      <Card>
        <ChoiceChips
          label="Sex"
          hint="Choose one"
          options={SEX_OPTIONS}
          value={sex}
          onChange={setSex}
        />
        <HeightField
          label="Height"
          input={height}
          error={
            isTooShort
              ? `Enter at least ${RANGES.heightCm.min} cm (5 ft)`
              : null
          }
        />
      </Card>
      {isTooShort && (
        <Notice message="The formula does not cover this height. Do not use actual weight for tidal volume; follow your protocol." />
      )}
    </CalculatorScreen>
  );
}

export function IdealBodyWeightCalculator({ tool }) {
  return (
    <HeightCalculator
      tool={tool}
      source="Devine formula, for heights from 152 cm."
      createResult={createWeightResult}
    />
  );
}

export function TidalVolumeCalculator({ tool }) {
  return (
    <HeightCalculator
      tool={tool}
      source="6–8 mL per kg of ideal body weight, by the Devine formula."
      createResult={createTidalVolumeResult}
    />
  );
}
