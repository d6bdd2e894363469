import { View } from 'react-native';
import { RowGroup } from '../../../../components';
import { AttachmentRow } from './AttachmentRow';
import { PagePreview } from './PagePreview';
import { SectionCard } from './SectionCard';
import { listAttachments, listSections } from './sections';

export const ATTACHMENTS_ANCHOR_ID = 'attachments';

/** The sections and PDFs of an item of any type. `getAnchorRef(id)` supplies each block's ref. */
export function SectionsBody({ item, getAnchorRef }) {
  const attachments = listAttachments(item);
  const isPageRange =
    ['protocol', 'sop'].includes(item.type) &&
    !item.body.sections?.length &&
    attachments[0]?.range;
  return (
    <>
      {listSections(item).map(section => (
        <SectionCard
          key={section.id}
          section={section}
          ref={getAnchorRef?.(section.id)}
        />
      ))}
      {attachments.length > 0 && (
        <View ref={getAnchorRef?.(ATTACHMENTS_ANCHOR_ID)} collapsable={false}>
          <RowGroup>
            {attachments.map((attachment, index) => (
              <AttachmentRow key={index} {...attachment} />
            ))}
          </RowGroup>
        </View>
      )}
      {isPageRange && <PagePreview attachment={attachments[0]} />}
    </>
  );
}
