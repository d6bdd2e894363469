import { TRAUMA_CAPABILITIES } from '../../../../utils/hospitalCapabilities';

export const NO_TRAUMA_LEVEL = 'none';

const DEGREES = '(-?\\d{1,3}(?:[.,]\\d+)?)\\s*°?\\s*';
const COORDINATES_PATTERN = new RegExp(
  `^\\(?${DEGREES}([NS])?(?:\\s*[,;]\\s*|\\s+)${DEGREES}([EW])?\\)?$`,
  'i',
);

function parseDegrees(numberText, hemisphere = '') {
  const degrees = Number(numberText.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** Reads a latitude and longitude as map apps copy them. Returns `{lat, lng}` or `{error}`. */
export function parseCoordinates(text) {
  const trimmedText = text.trim().replace(/[−–]/g, '-');
  if (trimmedText === '') {
    return { lat: null, lng: null };
  }
  const match = COORDINATES_PATTERN.exec(trimmedText);
  // "47,6" is one number with a decimal comma, not a pair.
  if (!match || /^-?\d+,\d+$/.test(trimmedText)) {
    return {
      error: 'Enter latitude, then longitude, such as 47.6062, -122.3321',
    };
  }
  const lat = parseDegrees(match[1], match[2]);
  const lng = parseDegrees(match[3], match[4]);
  if (Math.abs(lat) > 90) {
    return { error: 'Latitude comes first, and runs from -90 to 90' };
  }
  return Math.abs(lng) > 180
    ? { error: 'Longitude runs from -180 to 180' }
    : { lat, lng };
}

export function createHospitalFormValues({
  name = '',
  addressText = '',
  lat = null,
  lng = null,
  phones = [],
  doorCodes = [],
  capabilities = [],
  notes = '',
}) {
  return {
    ...{ name, addressText, phones, doorCodes, notes },
    coordinatesText: lat === null ? '' : `${lat}, ${lng}`,
    capabilities: [...capabilities].sort(),
  };
}

export function createHospitalFields({ coordinatesText, ...values }) {
  return { ...values, ...parseCoordinates(coordinatesText) };
}

export const getTraumaLevel = capabilities =>
  TRAUMA_CAPABILITIES.find(level => capabilities.includes(level)) ??
  NO_TRAUMA_LEVEL;

export const setTraumaLevel = (capabilities, level) =>
  [
    ...capabilities.filter(
      capability => !TRAUMA_CAPABILITIES.includes(capability),
    ),
    level,
  ]
    .filter(capability => capability !== NO_TRAUMA_LEVEL)
    .sort();
