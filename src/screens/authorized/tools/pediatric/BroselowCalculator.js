import Ruler from 'lucide-react-native/icons/ruler';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDispatch } from 'react-redux';
import {
  BROSELOW_MAX_LENGTH_CM,
  BROSELOW_TABLE_VERSION,
  BROSELOW_ZONES,
  formatKilograms,
  formatQuantity,
  formatRange,
  getBroselowZone,
} from '../../../../calculators';
import { Button, Card, Notice } from '../../../../components';
import {
  formatTapeColor,
  formatZoneWeight,
  TAPE_WARNING,
} from '../../../../components/patient/patientText';
import { createTapeEntry } from '../../../../components/patient/PatientTiles';
import { setPatient } from '../../../../redux/slices/patientSlice';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { HeightField, useHeightInput } from '../parts/HeightField';
import { TapeStrip } from './TapeStrip';

const TAPE_RANGE_TEXT = formatRange(
  BROSELOW_ZONES[0].minLengthCm,
  BROSELOW_MAX_LENGTH_CM,
  'cm',
);
const TAPE_NOTICE = { icon: Ruler, message: TAPE_WARNING };

function createResult(zone, lengthCm) {
  const { neighborZone } = zone;
  return {
    figures: [
      { label: 'Zone', text: formatTapeColor(zone.color) },
      { label: 'Weight', text: formatZoneWeight(zone) },
    ],
    summary: {
      text: formatTapeColor(zone.color),
      detail: formatZoneWeight(zone),
    },
    notices: [
      neighborZone && {
        message: `Within 1 cm of ${neighborZone.color}, ${formatZoneWeight(neighborZone)}.`,
      },
      TAPE_NOTICE,
    ].filter(Boolean),
    illustration: <TapeStrip lengthCm={lengthCm} />,
    formulaLines: [
      `${formatQuantity(lengthCm, 'cm')} is in the ${formatRange(zone.minLengthCm, zone.maxLengthCm, 'cm')} zone`,
    ],
  };
}

export function BroselowCalculator({ tool }) {
  const dispatch = useDispatch();
  const length = useHeightInput();
  const zone = length.value === null ? null : getBroselowZone(length.value);
  const isOutsideTape = length.value !== null && zone === null;

  return (
    <CalculatorScreen
      tool={tool}
      usesPatient
      result={zone && createResult(zone, length.value)}
      source={`Built-in length table, version ${BROSELOW_TABLE_VERSION}, for ${TAPE_RANGE_TEXT}. It matches no particular edition of the tape.`}
      afterResult={
        zone ? (
          <Button
            icon={UserPlus}
            label={`Set patient to ${formatKilograms(zone.weightKg)}`}
            onPress={() => dispatch(setPatient(createTapeEntry(zone)))}
          />
        ) : (
          <Notice {...TAPE_NOTICE} />
        )
      }
    >
      <Card>
        <HeightField
          label="Length"
          input={length}
          error={isOutsideTape ? 'Outside tape range' : null}
        />
      </Card>
    </CalculatorScreen>
  );
}
