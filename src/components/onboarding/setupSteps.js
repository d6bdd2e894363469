import { formatCount } from '../../utils/text';

function describeItems(items, noun) {
  const draftCount = items.filter(item => item.status === 'draft').length;
  return draftCount === items.length
    ? `${formatCount(draftCount, 'draft')} to publish`
    : formatCount(items.length, noun);
}

function getManualStep(items, documents) {
  const pdf = documents.find(
    ({ mediaType }) => mediaType === 'application/pdf',
  );
  const sections = items.filter(({ type }) =>
    ['protocol', 'sop'].includes(type),
  );
  const step = { id: 'manual', title: 'Upload your manual' };
  if (sections.length === 0) {
    return {
      ...step,
      subtitle: pdf
        ? 'Publish it whole, or split it into protocols'
        : 'A PDF of your protocols or SOPs',
      isDone: pdf?.status === 'published',
      route: pdf ? ['DocumentManage', { documentId: pdf.id }] : ['Documents'],
    };
  }
  const isDone = sections.some(item => item.status === 'published');
  const [{ type, mode }] = sections;
  return {
    ...step,
    subtitle: describeItems(sections, 'item'),
    isDone,
    route: isDone ? ['Documents'] : ['BulkActions', { type, mode }],
  };
}

function getMedicationStep(items) {
  const medications = items.filter(item => item.type === 'medication');
  const isDone = medications.some(item => item.status === 'published');
  return {
    id: 'medications',
    title: 'Add medications',
    subtitle:
      medications.length > 0
        ? describeItems(medications, 'medication')
        : 'Import your drug spreadsheet',
    isDone,
    route:
      medications.length > 0 && !isDone
        ? ['BulkActions', { type: 'medication', mode: 'medical' }]
        : ['Import', { kind: 'medications' }],
  };
}

/**
 * Returns the steps of a new organization, or null when none is left to guide.
 * A step is done when crews can see its result. `route` is navigate's arguments.
 */
export function listSetupSteps({ items, documents, hospitals, openedStepIds }) {
  const librarySteps = [
    getManualStep(items, documents),
    getMedicationStep(items),
    {
      id: 'hospitals',
      title: 'Add hospitals',
      subtitle:
        hospitals.length > 0
          ? formatCount(hospitals.length, 'hospital')
          : 'Import your hospital list',
      isDone: hospitals.length > 0,
      route: ['Import', { kind: 'hospitals' }],
    },
  ];
  const inviteStep = {
    id: 'invite',
    title: 'Invite your crew',
    subtitle: 'Share the invite code or send e-mails',
    isDone: openedStepIds.includes('invite'),
    route: ['Members'],
  };
  // The roster is not cached, so an admin who never used the guide is not asked to invite.
  const isFinished =
    librarySteps.every(step => step.isDone) &&
    (inviteStep.isDone || openedStepIds.length === 0);
  return isFinished ? null : [...librarySteps, inviteStep];
}
