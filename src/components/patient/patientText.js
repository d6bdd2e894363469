import {
  estimateWeightFromAge,
  formatAge,
  formatKilograms,
  formatPounds,
  formatRange,
} from '../../calculators';

export const TAPE_WARNING = 'Always verify against current tape.';

/** "Yellow". */
export function formatTapeColor(color) {
  return color[0].toUpperCase() + color.slice(1);
}

/** "12–14 kg". */
export function formatZoneWeight(zone) {
  return formatRange(zone.minWeightKg, zone.maxWeightKg, 'kg');
}

/** Whether the weight is known or estimated, and from what. */
export function formatWeightSource({ weightSource, ageMonths, tapeColor }) {
  if (weightSource === 'age') {
    return `Estimated from age ${formatAge(ageMonths).replace(/ years?$/, '')}`;
  }
  const sourceText =
    weightSource === 'tape'
      ? `Estimated from ${tapeColor} zone`
      : 'Known weight';
  return ageMonths === null
    ? sourceText
    : `${sourceText}, age ${formatAge(ageMonths)}`;
}

export function formatImplausibleWeight({ weightKg, ageMonths }) {
  const estimateText = formatKilograms(estimateWeightFromAge(ageMonths));
  return `${formatKilograms(weightKg)} (${formatPounds(weightKg)}) is far from the usual ${estimateText} at ${formatAge(ageMonths)}. Check the age, and that pounds were not typed as kilograms.`;
}
