import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  Card,
  FieldRow,
  FormTextField,
  SelectField,
  ThemedText,
} from '../../../../components';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { selectArrestSettings } from '../../../../redux/timerThunks';
import { SettingsScreen } from '../SettingsScreen';
import {
  buildFormValues,
  buildSettings,
  INTERVAL_RULES,
  NO_PROTOCOL,
} from './arrestForm';
import { RowListCard } from './RowListCard';

const ROW_LISTS = [
  { action: 'epinephrine', population: 'adult', title: 'Adult epinephrine' },
  {
    action: 'epinephrine',
    population: 'pediatric',
    title: 'Pediatric epinephrine',
  },
  { action: 'shock', population: 'adult', title: 'Adult shocks' },
  { action: 'shock', population: 'pediatric', title: 'Pediatric shocks' },
];

const INTERVAL_FIELDS = [
  { name: 'rhythmCheckMinutes', label: 'Rhythm check' },
  { name: 'epinephrineMinutes', label: 'Epinephrine' },
];

function DoseCards({ control }) {
  const { field } = useController({ control, name: 'protocolId' });
  const protocolOptions = useSelector(selectContentItems)
    .filter(
      ({ type, mode, status }) =>
        type === 'protocol' && mode === 'medical' && status === 'published',
    )
    .map(({ id, title, body }) => ({
      value: id,
      label: title,
      description: body.referenceCode ?? '',
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const options = [
    { value: NO_PROTOCOL, label: 'None: show no doses' },
    ...protocolOptions,
  ];
  const isAvailable = options.some(option => option.value === field.value);

  return (
    <>
      <Card title="Doses and joules">
        <ThemedText color="textMuted">
          Each button steps through its list of the protocol’s linked doses, and
          repeats the last.
        </ThemedText>
        <SelectField
          label="Arrest protocol"
          options={options}
          value={field.value}
          onChange={field.onChange}
          error={
            isAvailable
              ? undefined
              : 'The chosen protocol was deleted or unpublished.'
          }
        />
      </Card>
      {field.value !== NO_PROTOCOL &&
        ROW_LISTS.map(list => (
          <RowListCard
            key={list.title}
            control={control}
            protocolId={field.value}
            {...list}
          />
        ))}
    </>
  );
}

export function ArrestSettingsScreen() {
  const settings = useSelector(selectArrestSettings);
  const form = useForm({ defaultValues: buildFormValues(settings) });

  return (
    <SettingsScreen
      title="Arrest timer"
      subtitle="For every member’s phone"
      form={form}
      buildChanges={values => ({ settings: { arrest: buildSettings(values) } })}
      successMessage="Arrest timer saved"
    >
      <Card title="Intervals">
        <FieldRow>
          {INTERVAL_FIELDS.map(fieldProps => (
            <FormTextField
              key={fieldProps.name}
              control={form.control}
              unit="min"
              rules={INTERVAL_RULES}
              keyboardType="decimal-pad"
              {...fieldProps}
            />
          ))}
        </FieldRow>
      </Card>
      <DoseCards control={form.control} />
    </SettingsScreen>
  );
}
