import Plus from 'lucide-react-native/icons/plus';
import { Button, Card, FormTextField } from '../../../../../components';
import { requireText } from '../../../../../utils/fieldRules';
import { createStep } from '../contentForm';
import { EntryControls } from './EntryControls';
import { ImageField } from './ImageField';
import { useEntryList } from './useEntryList';

const getRemovalMessage = step =>
  step.text.trim() || (step.imageDocId ? 'Its image is removed with it.' : '');

export function StepCards() {
  const steps = useEntryList('steps');
  return (
    <>
      {steps.entries.map((step, index) => (
        <Card
          key={step.entryKey}
          title={`Step ${index + 1}`}
          action={
            <EntryControls
              list={steps}
              index={index}
              name={`step ${index + 1}`}
              getRemovalMessage={getRemovalMessage}
            />
          }
        >
          <FormTextField
            name={`steps.${index}.text`}
            label="What to do"
            multiline
            maxLength={5000}
            rules={requireText('Describe this step, or remove it')}
          />
          <ImageField
            name={`steps.${index}.imageDocId`}
            subject={`step ${index + 1}`}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add step"
        onPress={() => steps.append(createStep())}
      />
    </>
  );
}
