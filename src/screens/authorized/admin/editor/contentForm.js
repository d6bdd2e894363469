import { v4 as createUuid } from 'uuid';

const LIST_MARKER_PATTERN =
  /^\s*(?:[•◦▪☐□]\s*|(?:[-*]\s+)?\[[ x]?\]\s*|[-*]\s+(?![\d.])|\d+[.)]\s+)/i;

const splitEntries = (text, separator) =>
  text
    .split(separator)
    .map(entry => entry.trim())
    .filter(Boolean);

// A comma between digits is part of a number, as in "1:10,000".
const TAG_SEPARATOR_PATTERN = /,(?!\d{3}\b)/;

export const createSection = () => ({
  id: createUuid(),
  heading: '',
  markdown: '',
  providerLevel: '',
  imageDocId: null,
});

export const createStep = () => ({
  id: createUuid(),
  text: '',
  imageDocId: null,
});

/** One checklist item for each line of `text`, without the bullets or numbers of a pasted list. */
export function createChecklistItems(text) {
  return splitEntries(text, /[\r\n]/)
    .map(line => line.replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean)
    .map(line => ({ id: createUuid(), text: line }));
}

export function createEmptyItem({ type, mode }) {
  const hasSections = ['protocol', 'equipment', 'sop'].includes(type);
  return {
    id: createUuid(),
    type,
    mode,
    status: 'draft',
    title: '',
    tags: [],
    body: {
      sections: hasSections ? [createSection()] : [],
      documentRanges: [],
      indications: [],
      contraindications: [],
      format: type === 'checklist' ? 'standard' : null,
    },
    doseRows: [],
    medicationLinks: [],
    steps: type === 'procedure' ? [createStep()] : [],
    checklistItems: [],
    documentIds: [],
  };
}

/** The form's values. Their paths are the API's, except for the lists typed as text. */
export function createFormValues(snapshot) {
  const {
    type,
    mode,
    status,
    title,
    tags,
    body,
    doseRows,
    medicationLinks,
    steps,
    checklistItems,
    documentIds,
  } = snapshot;
  return {
    ...{
      type,
      mode,
      title,
      doseRows,
      medicationLinks,
      steps,
      checklistItems,
      documentIds,
    },
    body: {
      ...body,
      category: body.category ?? '',
      referenceCode: body.referenceCode ?? '',
      drugClass: body.drugClass ?? '',
      sections: body.sections.map(section => ({
        ...section,
        providerLevel: section.providerLevel ?? '',
      })),
    },
    isPublished: status === 'published',
    tagsText: tags.join(', '),
    indicationLines: body.indications.join('\n'),
    contraindicationLines: body.contraindications.join('\n'),
    newChecklistLines: '',
  };
}

/** The snapshot that the form's `values` describe. Lines not yet added to a checklist are kept. */
export function createSnapshot({
  isPublished,
  tagsText,
  indicationLines,
  contraindicationLines,
  newChecklistLines,
  body,
  ...values
}) {
  const isSectionUsed = section =>
    section.heading.trim() ||
    section.markdown.trim() ||
    section.imageDocId ||
    values.medicationLinks.some(link => link.sectionId === section.id);
  return {
    ...values,
    title: values.title.trim(),
    status: isPublished ? 'published' : 'draft',
    tags: splitEntries(tagsText, TAG_SEPARATOR_PATTERN),
    checklistItems: [
      ...values.checklistItems,
      ...createChecklistItems(newChecklistLines),
    ],
    body: {
      ...body,
      category: body.category.trim() || null,
      referenceCode: body.referenceCode.trim() || null,
      drugClass: body.drugClass.trim() || null,
      indications: splitEntries(indicationLines, '\n'),
      contraindications: splitEntries(contraindicationLines, '\n'),
      sections: body.sections.filter(isSectionUsed).map(section => ({
        ...section,
        providerLevel: section.providerLevel.trim() || null,
      })),
    },
  };
}
