import { memo } from 'react';
import { RowGroup } from '../../../../components';
import { DoseRowsCard } from './dose/DoseRowsCard';
import { AttachmentsCard } from './fields/AttachmentsCard';
import { ChecklistCards } from './fields/ChecklistCards';
import { FilingCard, MedicationUseCard, TitleCard } from './fields/DetailCards';
import { FormSwitchRow } from './fields/FormChoices';
import { SectionCards } from './fields/SectionCards';
import { StepCards } from './fields/StepCards';

/** Every input of an item of `type`, inside the editor's FormProvider. */
export const ContentFields = memo(function ContentFieldsOfType({ type }) {
  return (
    <>
      <TitleCard type={type} />
      {type === 'medication' && <DoseRowsCard />}
      {type === 'medication' && <MedicationUseCard />}
      {type === 'procedure' && <StepCards />}
      {type === 'checklist' ? (
        <ChecklistCards />
      ) : (
        <SectionCards isProtocol={type === 'protocol'} />
      )}
      <AttachmentsCard />
      <FilingCard />
      <RowGroup>
        <FormSwitchRow
          name="isPublished"
          title="Published"
          subtitle="Members see it at their next sync"
        />
      </RowGroup>
    </>
  );
});
