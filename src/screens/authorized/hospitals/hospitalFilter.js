import { TRAUMA_CAPABILITIES } from '../../../utils/hospitalCapabilities';

/** `traumaLevel` is the lowest acceptable level, 1 to 5, or 0 for no trauma filter. */
export const EMPTY_FILTER = { traumaLevel: 0, specialties: [] };

const getAcceptedTraumaCapabilities = filter =>
  TRAUMA_CAPABILITIES.slice(0, filter.traumaLevel);

export const listFilterCapabilities = filter => [
  ...getAcceptedTraumaCapabilities(filter),
  ...filter.specialties,
];

/** A hospital matches when it has every chosen specialty, and the trauma level or a higher one. */
export function matchesFilter({ capabilities }, filter) {
  const hasCapability = capability => capabilities.includes(capability);
  return (
    filter.specialties.every(hasCapability) &&
    (filter.traumaLevel === 0 ||
      getAcceptedTraumaCapabilities(filter).some(hasCapability))
  );
}
