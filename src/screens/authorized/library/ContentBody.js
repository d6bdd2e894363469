import { RowGroup } from '../../../components';
import { MedicationBody } from './body/MedicationBody';
import { SectionsBody } from './body/SectionsBody';
import { StepCard } from './body/StepCard';
import { ReferenceRow } from './checklist/ReferenceRow';

/**
 * The read-only cards of a content item of any type, for a parent that scrolls
 * and spaces its children. `item` need not be saved or in the cache.
 */
export function ContentBody({ item }) {
  return (
    <>
      {item.type === 'medication' && <MedicationBody item={item} />}
      {item.steps?.map((step, index) => (
        <StepCard key={step.id} step={step} stepNumber={index + 1} />
      ))}
      <RowGroup>
        {item.checklistItems?.map(({ id, text }, index) => (
          <ReferenceRow key={id} text={text} itemNumber={index + 1} />
        ))}
      </RowGroup>
      <SectionsBody item={item} />
    </>
  );
}
