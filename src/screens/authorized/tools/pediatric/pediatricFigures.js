import {
  calculateEttSize,
  formatQuantity,
  getPediatricVitals,
} from '../../../../calculators';

export const VITALS_SOURCE =
  'NASEMSO National Model EMS Clinical Guidelines 3.0 (2022). PALS ranges differ.';

export function listVitalsFigures(ageMonths) {
  const { heartRate, respirations, systolic, hypotensionSystolic } =
    getPediatricVitals(ageMonths);
  const formatInterval = ({ min, max }) => `${min}–${max}`;
  return [
    {
      label: 'Heart rate',
      text: formatInterval(heartRate),
      detail: 'per min, awake',
    },
    {
      label: 'Respirations',
      text: formatInterval(respirations),
      detail: 'per min',
    },
    { label: 'Systolic', text: formatInterval(systolic), detail: 'mmHg' },
    {
      label: 'Hypotension',
      text: `Below ${hypotensionSystolic}`,
      detail: 'mmHg systolic',
    },
  ];
}

function createTubeFigure(label, { innerDiameterMm, depthCm, tubeSizesMm }) {
  const formatDiameter = diameterMm => formatQuantity(diameterMm, 'mm');
  const sizesLine =
    tubeSizesMm.length > 1 &&
    `Use ${tubeSizesMm.map(formatDiameter).join(' or ')}`;
  return {
    label,
    text: formatDiameter(innerDiameterMm),
    detail: [sizesLine, `Depth ${formatQuantity(depthCm, 'cm')}`]
      .filter(Boolean)
      .join('\n'),
  };
}

export function listTubeFigures(ageYears) {
  const { cuffed, uncuffed } = calculateEttSize({ ageYears });
  return [
    createTubeFigure('Cuffed', cuffed),
    createTubeFigure('Uncuffed', uncuffed),
  ];
}
