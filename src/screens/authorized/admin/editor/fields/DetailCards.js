import {
  Card,
  FieldRow,
  FormTextField,
  MODE_OPTIONS,
} from '../../../../../components';
import { TYPES_BY_MODE } from '../../../../../utils/contentTypes';
import { requireText } from '../../../../../utils/fieldRules';
import { FormSegmentedControl } from './FormChoices';

const isInBothModes = type =>
  Object.values(TYPES_BY_MODE).every(types => types.includes(type));

export function TitleCard({ type }) {
  const isMedication = type === 'medication';
  return (
    <Card>
      <FormTextField
        name="title"
        label={isMedication ? 'Name' : 'Title'}
        maxLength={200}
        autoCorrect={!isMedication}
        rules={requireText(isMedication ? 'Enter the name' : 'Enter a title')}
      />
      {isMedication && (
        <FormTextField name="body.drugClass" label="Class" maxLength={200} />
      )}
      {isInBothModes(type) && (
        <FormSegmentedControl name="mode" label="Mode" options={MODE_OPTIONS} />
      )}
    </Card>
  );
}

export function MedicationUseCard() {
  return (
    <Card title="Use">
      <FormTextField
        name="indicationLines"
        label="Indications"
        hint="One a line"
        multiline
      />
      <FormTextField
        name="contraindicationLines"
        label="Contraindications"
        hint="One a line"
        multiline
      />
    </Card>
  );
}

export function FilingCard() {
  return (
    <Card title="Finding it">
      <FieldRow>
        <FormTextField
          name="body.referenceCode"
          label="Code"
          placeholder="M-12"
          maxLength={200}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          name="body.category"
          label="Category"
          placeholder="Cardiac"
          maxLength={200}
        />
      </FieldRow>
      <FormTextField
        name="tagsText"
        label="Other names"
        hint="Brand names and your crews’ own words, separated by commas. Search finds them."
        autoCorrect={false}
      />
    </Card>
  );
}
