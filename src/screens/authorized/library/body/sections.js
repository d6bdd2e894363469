const UNPLACED_DOSES_SECTION = { id: 'doses', heading: 'Doses', markdown: '' };

/**
 * Returns the item's sections, each with its `links` and `removedLinks`. Links
 * that name no existing section get a final section of their own.
 */
export function listSections({
  body,
  medicationLinks = [],
  removedMedicationLinks = [],
}) {
  const sections = body.sections ?? [];
  const getSectionId = link =>
    sections.some(section => section.id === link.sectionId)
      ? link.sectionId
      : UNPLACED_DOSES_SECTION.id;
  const addLinks = section => ({
    ...section,
    links: medicationLinks.filter(link => getSectionId(link) === section.id),
    removedLinks: removedMedicationLinks.filter(
      link => getSectionId(link) === section.id,
    ),
  });
  const unplaced = addLinks(UNPLACED_DOSES_SECTION);
  const hasUnplacedLinks =
    unplaced.links.length + unplaced.removedLinks.length > 0;
  return [...sections.map(addLinks), ...(hasUnplacedLinks ? [unplaced] : [])];
}

/** Returns one `{documentId, range?}` per page range, then one per attached PDF. */
export function listAttachments({ body, documentIds = [] }) {
  return [
    ...(body.documentRanges ?? []).map(range => ({
      documentId: range.documentId,
      range,
    })),
    ...documentIds.map(documentId => ({ documentId })),
  ];
}
