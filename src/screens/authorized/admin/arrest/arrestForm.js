import { parseDecimal, roundToPlaces } from '../../../../calculators';
import { DEFAULT_ARREST_INTERVALS } from '../../../../utils/timers';
import { ROW_LIST_KEYS } from '../../timers/arrest/arrestDoses';
import { requireInRange } from '../rangeRules';

export const NO_PROTOCOL = '';

export const INTERVAL_RULES = requireInRange({
  min: 0.5,
  max: 30,
  unit: 'min',
});

const mapRowLists = getRowIds =>
  Object.fromEntries(
    Object.values(ROW_LIST_KEYS)
      .flatMap(Object.values)
      .map(key => [key, getRowIds(key)]),
  );

const formatMinutes = seconds => String(roundToPlaces(seconds / 60, 2));
const parseSeconds = minutesText => Math.round(parseDecimal(minutesText) * 60);

/** `settings` is the organization's `settings.arrest`, or null. */
export function buildFormValues(settings) {
  const intervals = settings ?? DEFAULT_ARREST_INTERVALS;
  return {
    protocolId: settings?.protocolId ?? NO_PROTOCOL,
    rhythmCheckMinutes: formatMinutes(intervals.rhythmCheckSeconds),
    epinephrineMinutes: formatMinutes(intervals.epinephrineSeconds),
    ...mapRowLists(key => settings?.[key] ?? []),
  };
}

export function buildSettings(values) {
  const hasProtocol = values.protocolId !== NO_PROTOCOL;
  return {
    protocolId: hasProtocol ? values.protocolId : null,
    rhythmCheckSeconds: parseSeconds(values.rhythmCheckMinutes),
    epinephrineSeconds: parseSeconds(values.epinephrineMinutes),
    ...mapRowLists(key => (hasProtocol ? values[key] : [])),
  };
}
