import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pill from 'lucide-react-native/icons/pill';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import {
  DOSE_UNITS,
  formatDoseCriteria,
  formatRoute,
  hasSameRule,
  isDoseRowSupported,
} from '../../../../calculators';
import {
  Button,
  Card,
  EmptyState,
  FieldRow,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SelectField,
} from '../../../../components';
import {
  AgeField,
  WeightField,
} from '../../../../components/calculator/MeasureFields';
import { NumberField } from '../../../../components/calculator/NumberField';
import { DoseChangeNotice } from '../../../../components/dose/DoseChangeNotice';
import {
  formatFullRule,
  UNSUPPORTED_DOSE_MESSAGE,
} from '../../../../components/dose/doseDescriptions';
import { usePreviousDoseRow } from '../../../../hooks/usePreviousDoseRow';
import { selectContentItem } from '../../../../redux/slices/librarySlice';
import { splitIntoRows } from '../../../../utils/splitIntoRows';
import { joinDetails } from '../../../../utils/text';
import { CalculatorScreen } from '../parts/CalculatorScreen';
import { parseDoseForm } from './doseForm';
import { createDoseResult } from './doseResult';
import { DropFactorChips } from './DropFactorChips';
import { useDoseSubject } from './useDoseSubject';

const MIN_PAIRED_FIELDS_WIDTH = 360;
const UNIT_OPTIONS = DOSE_UNITS.map(unit => ({ value: unit, label: unit }));

/** Typed text by field name, discarded when a sync changes `agencyRow`. */
function useRuleEdits(agencyRow) {
  const ruleKey = agencyRow && formatFullRule(agencyRow);
  const [state, setState] = useState({ ruleKey, edits: {} });
  return [
    state.ruleKey === ruleKey ? state.edits : {},
    edits => setState({ ruleKey, edits }),
  ];
}

function DoseForm({ tool, medication = null, agencyRow = null }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const subject = useDoseSubject(agencyRow);
  const previousRow = usePreviousDoseRow(agencyRow);
  const [edits, setEdits] = useRuleEdits(agencyRow);
  const [unit, setUnit] = useState('mg');
  const [dropFactor, setDropFactor] = useState(null);

  const { fields, doseRow } = parseDoseForm(agencyRow ?? { unit }, edits);
  const isEdited =
    agencyRow !== null && !(doseRow && hasSameRule(doseRow, agencyRow));
  const drugText =
    agencyRow && `${medication.title} ${formatRoute(agencyRow.route)}`;
  const result =
    doseRow && subject.canCalculate
      ? createDoseResult({
          doseRow,
          weightKg: subject.weight?.value,
          dropFactor,
          warnings: [
            previousRow && 'Your agency just changed this dose',
            isEdited && 'Edited: this is no longer your agency’s dose',
            medication?.status === 'draft' &&
              'Draft: this dose is not published',
            ...subject.warnings,
          ].filter(Boolean),
        })
      : null;

  // A long unit in a half-width field would hide digits of the dose.
  const fitsPairs = width >= MIN_PAIRED_FIELDS_WIDTH && !agencyRow?.isPerMinute;
  const inputs = fields.map(field => (
    <NumberField
      key={field.name}
      label={field.label}
      unit={field.unit}
      placeholder={field.isRequired ? undefined : 'None'}
      value={field.text}
      error={field.error}
      onChangeText={text => setEdits({ ...edits, [field.name]: text })}
    />
  ));
  if (!agencyRow) {
    inputs.splice(
      1,
      0,
      <SelectField
        key="unit"
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={setUnit}
      />,
    );
  }

  return (
    <CalculatorScreen
      tool={tool}
      subject={drugText ?? tool.title}
      usesPatient
      pinsResult={agencyRow?.isPerMinute}
      result={result}
      source={
        agencyRow && !isEdited
          ? `Your agency’s dose for ${medication.title}, version ${medication.version}.`
          : 'The values typed here. Check them against your protocol.'
      }
      afterResult={
        agencyRow?.note ? (
          <Notice tone="accent" message={agencyRow.note} />
        ) : null
      }
    >
      {agencyRow && (
        <RowGroup>
          <ListRow
            icon={Pill}
            title={drugText}
            subtitle={joinDetails(
              formatDoseCriteria(agencyRow),
              agencyRow.indication,
              'Open medication',
            )}
            onPress={() =>
              navigation.navigate('ContentDetail', { id: medication.id })
            }
          />
        </RowGroup>
      )}
      {previousRow && <DoseChangeNotice previousRow={previousRow} />}
      {subject.exclusionText && (
        <Notice role="alert" tone="danger" message={subject.exclusionText} />
      )}
      <Card>
        {subject.weight && <WeightField input={subject.weight} />}
        {subject.age && <AgeField input={subject.age} />}
        {splitIntoRows(inputs, fitsPairs ? 2 : 1).map(pair => (
          <FieldRow key={pair[0].key}>{pair}</FieldRow>
        ))}
        {agencyRow?.isPerMinute && (
          <DropFactorChips value={dropFactor} onChange={setDropFactor} />
        )}
        {isEdited && (
          <Button
            variant="text"
            icon={RotateCcw}
            label="Restore the agency’s dose"
            onPress={() => setEdits({})}
          />
        )}
      </Card>
    </CalculatorScreen>
  );
}

/** Opens empty, or prefilled with the agency's row that the route names. */
export function DoseCalculator({ tool, medicationId, doseRowId }) {
  const navigation = useNavigation();
  const medication = useSelector(state =>
    selectContentItem(state, medicationId),
  );
  const agencyRow = medication?.doseRows.find(row => row.id === doseRowId);

  if (!medicationId) {
    return <DoseForm tool={tool} />;
  }
  if (agencyRow && isDoseRowSupported(agencyRow)) {
    return <DoseForm {...{ tool, medication, agencyRow }} />;
  }
  return (
    <Screen title={tool.title}>
      <EmptyState
        icon={CircleSlash}
        tone="warning"
        title={agencyRow ? 'Update the app' : 'Medication not available'}
        message={
          agencyRow
            ? UNSUPPORTED_DOSE_MESSAGE
            : 'This dose is not in your agency’s library now.'
        }
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
