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

// Splits "body.sections.2.heading" into "body.sections", "2" and ".heading".
const LIST_PATH_PATTERN = /^(.*?)(?:\.(\d+)(.*))?$/;
const TEXT_FIELDS_BY_LIST_PATH = {
  tags: 'tagsText',
  'body.indications': 'indicationLines',
  'body.contraindications': 'contraindicationLines',
};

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

const listUsedSections = ({ body, medicationLinks }) =>
  body.sections.filter(
    section =>
      section.heading.trim() ||
      section.markdown.trim() ||
      section.imageDocId ||
      medicationLinks.some(link => link.sectionId === section.id),
  );

/** The snapshot that the form's `values` describe. Lines not yet added to a checklist are kept. */
export function createSnapshot({
  isPublished,
  tagsText,
  indicationLines,
  contraindicationLines,
  newChecklistLines,
  ...values
}) {
  const { body } = values;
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
      sections: listUsedSections(values).map(section => ({
        ...section,
        providerLevel: section.providerLevel.trim() || null,
      })),
    },
  };
}

/** The form field that shows the server's error at `path` of `createSnapshot(values)`. */
export function getFormPath(path, values) {
  const [, listPath, indexText, suffix] = LIST_PATH_PATTERN.exec(path);
  const index = Number(indexText);
  if (listPath === 'body.sections' && indexText) {
    const section = listUsedSections(values)[index];
    return `${listPath}.${values.body.sections.indexOf(section)}${suffix}`;
  }
  if (listPath === 'checklistItems' && !values.checklistItems[index]) {
    return 'newChecklistLines';
  }
  return TEXT_FIELDS_BY_LIST_PATH[listPath] ?? path;
}
