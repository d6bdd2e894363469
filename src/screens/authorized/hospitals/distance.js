import { sortNaturally } from '../../../utils/naturalSort';

const EARTH_RADIUS_MILES = 3958.8;

const toRadians = degrees => (degrees * Math.PI) / 180;

export const hasCoordinates = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng);

/** Returns the Haversine distance, or null without a `position` or coordinates. */
export function calculateDistanceMiles(position, hospital) {
  if (!position || !hasCoordinates(hospital)) {
    return null;
  }
  const haversine =
    Math.sin(toRadians(hospital.lat - position.lat) / 2) ** 2 +
    Math.cos(toRadians(position.lat)) *
      Math.cos(toRadians(hospital.lat)) *
      Math.sin(toRadians(hospital.lng - position.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatMiles(distanceMiles) {
  const tenthsText = distanceMiles.toFixed(1);
  return Number(tenthsText) < 10
    ? tenthsText
    : String(Math.round(distanceMiles));
}

/**
 * Returns `{hospital, distanceMiles}` entries, nearest first, then those with
 * no distance by name.
 */
export function sortHospitals(hospitals, position) {
  const entries = sortNaturally(hospitals, hospital => hospital.name).map(
    hospital => ({
      hospital,
      distanceMiles: calculateDistanceMiles(position, hospital),
    }),
  );
  return [
    ...entries
      .filter(entry => entry.distanceMiles !== null)
      .sort((first, second) => first.distanceMiles - second.distanceMiles),
    ...entries.filter(entry => entry.distanceMiles === null),
  ];
}
