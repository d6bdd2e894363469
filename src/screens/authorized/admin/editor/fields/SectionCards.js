import Plus from 'lucide-react-native/icons/plus';
import { Button, Card, FormTextField } from '../../../../../components';
import { createSection } from '../contentForm';
import { EntryControls } from './EntryControls';
import { ImageField } from './ImageField';
import { MarkdownField } from './MarkdownField';
import { MedicationLinks } from './MedicationLinks';
import { useEntryList } from './useEntryList';

/** One card a section. A protocol's sections link doses; other types' take an image. */
export function SectionCards({ isProtocol }) {
  const sections = useEntryList('body.sections');
  const links = useEntryList('medicationLinks');
  const findLinkIndexes = sectionId =>
    links.entries.flatMap((link, index) =>
      link.sectionId === sectionId ? [index] : [],
    );
  const getRemovalMessage = section =>
    section.heading ||
    section.markdown ||
    section.imageDocId ||
    findLinkIndexes(section.id).length > 0
      ? 'Everything in this section is removed with it.'
      : '';

  return (
    <>
      {sections.entries.map((section, index) => {
        const path = `body.sections.${index}`;
        return (
          <Card
            key={section.entryKey}
            title={`Section ${index + 1}`}
            action={
              <EntryControls
                list={sections}
                index={index}
                name={`section ${index + 1}`}
                getRemovalMessage={getRemovalMessage}
                onRemove={() => links.remove(findLinkIndexes(section.id))}
              />
            }
          >
            <FormTextField
              name={`${path}.heading`}
              label="Heading"
              placeholder="Treatment"
              maxLength={200}
            />
            <MarkdownField name={`${path}.markdown`} label="Text" />
            {isProtocol ? (
              <>
                <FormTextField
                  name={`${path}.providerLevel`}
                  label="Provider level (optional)"
                  placeholder="Paramedic"
                  maxLength={200}
                />
                <MedicationLinks list={links} sectionId={section.id} />
              </>
            ) : (
              <ImageField
                name={`${path}.imageDocId`}
                subject={`section ${index + 1}`}
              />
            )}
          </Card>
        );
      })}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add section"
        onPress={() => sections.append(createSection())}
      />
      {isProtocol &&
        (sections.entries.length === 0 ||
          links.entries.some(link => !link.sectionId)) && (
          <Card title="Medications">
            <MedicationLinks list={links} sectionId={null} />
          </Card>
        )}
    </>
  );
}
