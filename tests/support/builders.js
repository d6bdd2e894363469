// Builders of request bodies. Content is published unless `status` says otherwise.
const { randomUUID } = require('node:crypto');

const buildContentItem = (type, { body, ...fields } = {}) => ({
  type,
  mode: 'medical',
  status: 'published',
  title: `Test ${type}`,
  tags: [],
  body: { sections: [], ...body },
  ...fields,
});

const buildSection = fields => ({
  id: randomUUID(),
  heading: 'Treatment',
  markdown: '1. Protect the airway.',
  ...fields,
});

/** Pediatric, IM, 0.2 mg/kg up to 10 mg, at 5 mg/mL. */
const buildDoseRow = fields => ({
  id: randomUUID(),
  population: 'pediatric',
  route: 'IM',
  unit: 'mg',
  dosePerKg: 0.2,
  maxDose: 10,
  concentrationPerMl: 5,
  ...fields,
});

const buildMedication = ({ body, ...fields } = {}) =>
  buildContentItem('medication', {
    title: 'Midazolam',
    body: {
      drugClass: 'Benzodiazepine',
      indications: ['Seizure'],
      contraindications: [],
      ...body,
    },
    doseRows: [buildDoseRow()],
    ...fields,
  });

/** The first section links to the first dose row of each saved item in `medications`. */
function buildProtocol({ medications = [], body, ...fields } = {}) {
  const sections = body?.sections ?? [buildSection()];
  return buildContentItem('protocol', {
    title: 'Seizure',
    body: { ...body, sections },
    medicationLinks: medications.map(medication => ({
      medicationId: medication.id,
      doseRowId: medication.doseRows[0].id,
      sectionId: sections[0].id,
      note: '',
    })),
    ...fields,
  });
}

const buildTextRows = texts => texts.map(text => ({ id: randomUUID(), text }));

const buildProcedure = ({
  stepTexts = ['Find the site.', 'Insert the needle.'],
  ...fields
} = {}) =>
  buildContentItem('procedure', {
    title: 'Intraosseous access',
    steps: buildTextRows(stepTexts),
    ...fields,
  });

const buildChecklist = ({
  format = 'standard',
  itemTexts = ['Oxygen', 'Suction', 'Monitor'],
  ...fields
} = {}) =>
  buildContentItem('checklist', {
    title: 'Start of shift',
    body: { format },
    checklistItems: buildTextRows(itemTexts),
    ...fields,
  });

const buildHospital = fields => ({
  name: 'Cedar Regional',
  phones: [{ label: 'Emergency department', number: '(555) 555-0142' }],
  lat: 39.77,
  lng: -104.97,
  addressText: '1200 River Road',
  capabilities: ['stroke'],
  doorCodes: [{ label: 'Ambulance bay', code: '4821#' }],
  notes: '',
  ...fields,
});

module.exports = {
  buildChecklist,
  buildContentItem,
  buildDoseRow,
  buildHospital,
  buildMedication,
  buildProcedure,
  buildProtocol,
  buildSection,
};
