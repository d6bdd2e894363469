const { randomUUID } = require('node:crypto');

const DEMO_NOTICE = 'Demonstration content. Not for patient care.';

const idsByKey = new Map();

/** Returns one UUID per key, so records can refer to each other before they are saved. */
function getDemoId(key) {
  if (!idsByKey.has(key)) {
    idsByKey.set(key, randomUUID());
  }
  return idsByKey.get(key);
}

const formatItemLink = title => `[${title}](item:${getDemoId(title)})`;

/**
 * Builds a POST /content body. A section's `doses` are `[medicationTitle, ...rowKeys]`
 * lists. `image` and `manualChapter` name files that the seed uploads first.
 */
function buildItem(type, title, fields) {
  const {
    mode = 'medical',
    status = 'published',
    tags = [],
    sections = [],
    doseRows = {},
    steps = [],
    checklistItems = [],
    manualChapter,
    ...body
  } = fields;
  const getSectionId = heading => getDemoId(`${title}/${heading}`);
  const noticeSections =
    type === 'medication' || (type === 'protocol' && sections.length > 0)
      ? [{ heading: 'Demo only', lines: [DEMO_NOTICE] }]
      : [];

  return {
    id: getDemoId(title),
    type,
    mode,
    status,
    title,
    tags,
    manualChapter,
    body: {
      ...body,
      sections: [...sections, ...noticeSections].map(
        ({ heading, lines, providerLevel, image }) => ({
          id: getSectionId(heading),
          heading,
          markdown: lines.join('\n'),
          providerLevel,
          image,
        }),
      ),
    },
    doseRows: Object.entries(doseRows).map(([rowKey, doseRow]) => ({
      id: getDemoId(`${title}/${rowKey}`),
      ...doseRow,
    })),
    medicationLinks: sections.flatMap(({ heading, doses = [] }) =>
      doses.flatMap(([medicationTitle, ...rowKeys]) =>
        rowKeys.map(rowKey => ({
          medicationId: getDemoId(medicationTitle),
          doseRowId: getDemoId(`${medicationTitle}/${rowKey}`),
          sectionId: getSectionId(heading),
          note: '',
        })),
      ),
    ),
    steps: steps.map(step => ({
      id: randomUUID(),
      ...(typeof step === 'string' ? { text: step } : step),
    })),
    checklistItems: checklistItems.map(text => ({ id: randomUUID(), text })),
  };
}

module.exports = { DEMO_NOTICE, buildItem, formatItemLink, getDemoId };
