const { randomUUID } = require('node:crypto');
const { addCrew, beginSeed, finishSeed } = require('./accounts');
const { DEMO_NOTICE, getDemoId } = require('./builders');
const { CARDIAC_MEDICATIONS } = require('./cardiacMedications');
const { CARDIAC_TRAUMA_PROTOCOLS } = require('./cardiacTraumaProtocols');
const { CHECKLISTS } = require('./checklists');
const { EQUIPMENT_GUIDES } = require('./equipment');
const { GENERAL_MEDICATIONS } = require('./generalMedications');
const { HOSPITALS } = require('./hospitals');
const { buildUpload } = require('./httpClient');
const {
  ILLUSTRATION_NAMES,
  createIllustrationPng,
} = require('./illustrations');
const {
  MUTUAL_AID_PLAN,
  PROTOCOL_MANUAL,
  createManualPdf,
} = require('./manuals');
const { MEDICAL_PROTOCOLS } = require('./medicalProtocols');
const { PROCEDURES } = require('./procedures');
const { SOPS } = require('./sops');

const ORGANIZATION_NAME = 'Cedar County Fire Rescue';

// Medications precede the protocols that link to them.
const CONTENT_ITEMS = [
  ...CARDIAC_MEDICATIONS,
  ...GENERAL_MEDICATIONS,
  ...PROCEDURES,
  ...CHECKLISTS,
  ...EQUIPMENT_GUIDES,
  ...SOPS,
  ...CARDIAC_TRAUMA_PROTOCOLS,
  ...MEDICAL_PROTOCOLS,
];

const NOTIFICATIONS = [
  {
    title: 'Welcome to the demo department',
    body: `Everything here is fictional. ${DEMO_NOTICE}`,
  },
  {
    title: 'Mayday drill on Thursday',
    body: 'All shifts, 09:00 at the training tower. Read the SOP first.',
    targetItemId: getDemoId('Mayday'),
  },
  {
    title: 'Lakeview CT is down until Friday',
    body: 'Take stroke alerts to Cedar Regional or Northgate.',
    targetItemId: getDemoId('Stroke'),
  },
];

async function uploadManual(sendRequest, manual) {
  const { title, fileName, mode } = manual;
  const { bytes, rangesByChapter } = await createManualPdf(
    manual,
    ORGANIZATION_NAME,
  );
  const { id, sha256 } = await sendRequest(
    'POST',
    '/documents',
    buildUpload({
      bytes,
      fileName,
      mediaType: 'application/pdf',
      title,
      mode,
      status: 'published',
    }),
  );
  return chapter => ({ documentId: id, sha256, ...rangesByChapter[chapter] });
}

async function uploadIllustrations(sendRequest) {
  const entries = ILLUSTRATION_NAMES.map(async name => {
    const { id } = await sendRequest(
      'POST',
      '/images',
      buildUpload({
        bytes: createIllustrationPng(name),
        fileName: `${name}.png`,
        mediaType: 'image/png',
      }),
    );
    return [name, id];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function createContent(sendRequest) {
  const [getChapterRange, imageIdsByName] = await Promise.all([
    uploadManual(sendRequest, PROTOCOL_MANUAL),
    uploadIllustrations(sendRequest),
    uploadManual(sendRequest, MUTUAL_AID_PLAN),
  ]);
  const resolveImage = ({ image, ...fields }) => ({
    ...fields,
    imageDocId: imageIdsByName[image],
  });

  for (const { manualChapter, body, steps, ...fields } of CONTENT_ITEMS) {
    await sendRequest('POST', '/content', {
      ...fields,
      steps: steps.map(resolveImage),
      body: {
        ...body,
        sections: body.sections.map(resolveImage),
        documentRanges: manualChapter ? [getChapterRange(manualChapter)] : [],
      },
    });
  }
}

function configureArrestTimer(sendRequest, organizationId) {
  const getRowIds = (title, ...rowKeys) =>
    rowKeys.map(rowKey => getDemoId(`${title}/${rowKey}`));
  const arrest = {
    protocolId: getDemoId('Cardiac arrest'),
    adultEpinephrineRowIds: getRowIds('Epinephrine', 'adultArrest'),
    pediatricEpinephrineRowIds: getRowIds('Epinephrine', 'pediatricArrest'),
    adultShockRowIds: getRowIds('Defibrillation', 'adult'),
    pediatricShockRowIds: getRowIds(
      'Defibrillation',
      'pediatricFirst',
      'pediatricLater',
    ),
  };
  return sendRequest('PUT', `/organizations/${organizationId}`, {
    settings: { arrest },
  });
}

/** Publishes a dose change that members must acknowledge. */
async function lowerKetamineMaximum(sendRequest) {
  const path = `/content/${getDemoId('Ketamine')}`;
  const item = await sendRequest('GET', path);
  const [notes, ...otherSections] = item.body.sections;
  const markdown =
    'Give over 2 minutes. Reassess pain every 5 minutes and monitor capnography.';
  return sendRequest('PUT', path, {
    ...item,
    body: {
      ...item.body,
      sections: [{ ...notes, markdown }, ...otherSections],
    },
    doseRows: item.doseRows.map(row => ({ ...row, maxDose: 25 })),
    publication: {
      changeNote:
        'Lower single-dose limit for ketamine. Read before your next shift.',
      requiresAcknowledgement: true,
      notifyMembers: true,
    },
  });
}

/** Pins Medical items only, so that Operations shows the empty state. */
async function createPins(sendRequest, hospitalId) {
  const targets = [
    ['content', getDemoId('Seizure')],
    ['content', getDemoId('Epinephrine')],
    ['tool', 'race'],
    ['hospital', hospitalId],
  ];
  for (const [position, [targetType, targetId]] of targets.entries()) {
    await sendRequest('PUT', `/pins/${randomUUID()}`, {
      mode: 'medical',
      targetType,
      targetId,
      position,
    });
  }
}

/**
 * Creates the fictional Cedar County Fire Rescue through the HTTP API.
 * Changes nothing when an earlier seed finished.
 */
async function seedDemoOrganization(apiUrl) {
  const sendAdminRequest = await beginSeed(apiUrl);
  if (!sendAdminRequest) {
    return;
  }
  const { organization } = await sendAdminRequest('POST', '/organizations', {
    name: ORGANIZATION_NAME,
  });

  await createContent(sendAdminRequest);
  const hospitals = await Promise.all(
    HOSPITALS.map(hospital => sendAdminRequest('POST', '/hospitals', hospital)),
  );
  const [sendMemberRequest, sendCrewRequest] = await addCrew(
    apiUrl,
    organization.inviteCode,
  );
  await configureArrestTimer(sendAdminRequest, organization.id);
  const ketamine = await lowerKetamineMaximum(sendAdminRequest);
  await sendCrewRequest(
    'PUT',
    `/content/${ketamine.id}/acknowledgements/${ketamine.version}`,
  );
  await createPins(sendAdminRequest, hospitals[0].id);
  await createPins(sendMemberRequest, hospitals[0].id);
  for (const notification of NOTIFICATIONS) {
    await sendAdminRequest('POST', '/notifications', notification);
  }
  await finishSeed(sendAdminRequest);
}

module.exports = { seedDemoOrganization };
