import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { parseDecimal } from '../../../../calculators';
import { Card, FormTextField, ThemedText } from '../../../../components';
import { selectOrganization } from '../../../../redux/slices/sessionSlice';
import { requireText } from '../../../../utils/fieldRules';
import { requireInRange } from '../rangeRules';
import { SettingsScreen } from '../SettingsScreen';

const AGE_LIMIT_RANGE = { min: 1, max: 21, unit: 'years', isInteger: true };
const WEIGHT_LIMIT_RANGE = { min: 10, max: 100, unit: 'kg' };

/** Holds only the edited fields, so that another admin's change to the others survives. */
function buildChanges(values, dirtyFields) {
  const editedSettings = Object.entries(values.settings)
    .filter(([key]) => dirtyFields.settings?.[key])
    .map(([key, text]) => [key, parseDecimal(text)]);
  return {
    name: dirtyFields.name ? values.name : undefined,
    settings: Object.fromEntries(editedSettings),
  };
}

function OrganizationForm({ organization: { name, settings } }) {
  const form = useForm({
    defaultValues: {
      name,
      settings: {
        pediatricAgeLimitYears: String(settings.pediatricAgeLimitYears),
        pediatricWeightLimitKg: String(settings.pediatricWeightLimitKg),
      },
    },
  });
  const { dirtyFields } = form.formState;

  return (
    <SettingsScreen
      title="Organization settings"
      form={form}
      buildChanges={values => buildChanges(values, dirtyFields)}
      successMessage="Settings saved"
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Organization name"
          rules={requireText('Enter your agency’s name.')}
          autoCapitalize="words"
        />
      </Card>
      <Card title="Who counts as pediatric">
        <ThemedText color="textMuted">
          These limits decide whether a patient gets the adult or the pediatric
          doses, on every member’s phone.
        </ThemedText>
        <FormTextField
          control={form.control}
          name="settings.pediatricAgeLimitYears"
          label="Younger than"
          unit="years"
          hint="Used whenever the age is known."
          rules={requireInRange(AGE_LIMIT_RANGE)}
          keyboardType="number-pad"
        />
        <FormTextField
          control={form.control}
          name="settings.pediatricWeightLimitKg"
          label="Up to"
          unit="kg"
          hint="Used only when the age is unknown."
          rules={requireInRange(WEIGHT_LIMIT_RANGE)}
          keyboardType="decimal-pad"
        />
      </Card>
    </SettingsScreen>
  );
}

export function OrganizationSettingsScreen() {
  const organization = useSelector(selectOrganization);
  return organization && <OrganizationForm organization={organization} />;
}
