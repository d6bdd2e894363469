import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Chip,
  ChipRow,
  FormTextField,
  SelectField,
  ThemedText,
} from '../../../../components';
import { spacing } from '../../../../styles';
import {
  CAPABILITY_LABELS,
  SPECIALTY_CAPABILITIES,
  TRAUMA_CAPABILITIES,
} from '../../../../utils/hospitalCapabilities';
import { requireText } from '../../../../utils/fieldRules';
import { AddButton } from '../editor/fields/AddButton';
import { EntryControls } from '../editor/fields/EntryControls';
import { useEntryList } from '../editor/fields/useEntryList';
import {
  getTraumaLevel,
  NO_TRAUMA_LEVEL,
  parseCoordinates,
  setTraumaLevel,
} from './hospitalForm';

const TRAUMA_OPTIONS = [
  { value: NO_TRAUMA_LEVEL, label: 'Not a trauma center' },
  ...TRAUMA_CAPABILITIES.map(value => ({
    value,
    label: CAPABILITY_LABELS[value],
  })),
];

function CapabilitiesCard() {
  const { value: capabilities, onChange } = useController({
    name: 'capabilities',
  }).field;
  const toggleCapability = capability =>
    onChange(
      capabilities.includes(capability)
        ? capabilities.filter(other => other !== capability)
        : [...capabilities, capability].sort(),
    );
  return (
    <Card title="Capabilities">
      <SelectField
        label="Trauma level"
        options={TRAUMA_OPTIONS}
        value={getTraumaLevel(capabilities)}
        onChange={level => onChange(setTraumaLevel(capabilities, level))}
      />
      <ChipRow wraps>
        {SPECIALTY_CAPABILITIES.map(capability => (
          <Chip
            key={capability}
            role="checkbox"
            label={CAPABILITY_LABELS[capability]}
            isSelected={capabilities.includes(capability)}
            onPress={() => toggleCapability(capability)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

/** A list field `name` whose entries are a `label` and one value under `valueKey`. */
function LabeledValuesCard({
  title,
  description,
  name,
  noun,
  labelPlaceholder,
  valueKey,
  valueProps,
}) {
  const list = useEntryList(name);
  return (
    <Card
      title={title}
      action={
        <AddButton
          label={`Add ${noun}`}
          onPress={() => list.append({ label: '', [valueKey]: '' })}
        />
      }
    >
      <ThemedText variant="secondary" color="textMuted">
        {description}
      </ThemedText>
      {list.entries.map((entry, index) => (
        <View key={entry.entryKey} style={styles.entry}>
          <FormTextField
            name={`${name}.${index}.label`}
            label="Label"
            placeholder={labelPlaceholder}
            maxLength={200}
          />
          <FormTextField
            name={`${name}.${index}.${valueKey}`}
            rules={requireText(`Enter the ${noun}, or remove it`)}
            autoComplete="off"
            autoCorrect={false}
            {...valueProps}
          />
          <EntryControls
            list={list}
            index={index}
            name={`${noun} ${index + 1}`}
            getRemovalMessage={values =>
              values[valueKey] && (values.label || `This ${noun} has no label.`)
            }
          />
        </View>
      ))}
    </Card>
  );
}

export function HospitalFields() {
  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label="Name"
          maxLength={200}
          autoCapitalize="words"
          rules={requireText('Enter the name')}
        />
        <FormTextField
          name="addressText"
          label="Address"
          maxLength={5000}
          autoCapitalize="words"
        />
        <FormTextField
          name="coordinatesText"
          label="Coordinates (optional)"
          placeholder="47.6062, -122.3321"
          hint="Paste them from a map app. They give the distance."
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          rules={{ validate: text => parseCoordinates(text).error ?? true }}
        />
      </Card>
      <CapabilitiesCard />
      <LabeledValuesCard
        title="Phones"
        description="The first one is the Call button in the hospital list."
        name="phones"
        noun="phone"
        labelPlaceholder="Emergency department"
        valueKey="number"
        valueProps={{
          label: 'Number',
          keyboardType: 'phone-pad',
          maxLength: 60,
        }}
      />
      <LabeledValuesCard
        title="Door codes"
        description="Masked until tapped, and never in search or notifications."
        name="doorCodes"
        noun="code"
        labelPlaceholder="Ambulance bay"
        valueKey="code"
        valueProps={{
          label: 'Code',
          keyboardType: 'numbers-and-punctuation',
          autoCapitalize: 'none',
          contextMenuHidden: true,
          maxLength: 200,
        }}
      />
      <Card title="Notes">
        <FormTextField
          name="notes"
          label="Notes for crews"
          hint="Keep door codes out of notes, which are searchable."
          multiline
          maxLength={5000}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
});
