const { addDays } = require('date-fns');
const { addMember, createOrganization } = require('../support/accounts');
const {
  buildChecklist,
  buildDoseRow,
  buildMedication,
  buildProtocol,
  buildSection,
} = require('../support/builders');
const { uploadPdf } = require('../support/pdfs');
const { expect, pressButton, test } = require('../support/playwright');

const requireReading = changeNote => ({
  changeNote,
  requiresAcknowledgement: true,
});

const editSection = (item, markdown) => ({
  ...item.body,
  sections: [{ ...item.body.sections[0], markdown }],
});

async function createChangedLibrary() {
  const organization = await createOrganization();
  const { admin } = organization;
  const member = await addMember(organization);
  const reader = await addMember(organization, { displayName: 'Priya Nair' });
  const createItem = item => admin.sendRequest('POST', '/content', item);
  const updateItem = (item, changes, suffix = '') =>
    admin.sendRequest('PUT', `/content/${item.id}${suffix}`, {
      ...item,
      ...changes,
    });

  const dose = buildDoseRow({
    population: 'adult',
    route: 'IV',
    indication: 'Pain',
    dosePerKg: 0.3,
    maxDose: 30,
    concentrationPerMl: 50,
  });
  const notes = buildSection({
    heading: 'Notes',
    markdown: 'Reassess pain every 10 minutes',
  });
  let medication = await createItem(
    buildMedication({
      title: 'Ketamine',
      doseRows: [dose],
      body: { drugClass: 'Dissociative', sections: [notes] },
    }),
  );
  medication = await updateItem(medication, {
    doseRows: [{ ...dose, maxDose: 25 }],
    body: editSection(
      medication,
      'Reassess pain every 5 minutes and monitor capnography',
    ),
    publication: requireReading(
      'Lower single-dose limit for ketamine. Read before your next shift.',
    ),
  });
  await reader.sendRequest(
    'PUT',
    `/content/${medication.id}/acknowledgements/2`,
  );
  await updateItem(
    medication,
    {
      doseRows: [
        { ...dose, dosePerKg: 0.2, maxDose: 20 },
        buildDoseRow({ route: 'IN', dosePerKg: 0.5, maxDose: 25 }),
      ],
      effectiveAt: addDays(Date.now(), 7),
    },
    '/pending-change',
  );

  const pdf = await uploadPdf(admin, {
    title: 'Pain scale',
    pageTexts: ['Pain scale'],
  });
  const protocol = await createItem(
    buildProtocol({
      title: 'Pain management for isolated extremity injuries',
      medications: [medication],
      documentIds: [pdf.id],
    }),
  );
  await updateItem(protocol, { tags: ['Analgesia'] }, '/pending-change');
  await updateItem(protocol, {
    body: editSection(protocol, '1. Splint first.\n2. Protect the **airway**.'),
    documentIds: [],
    publication: requireReading('Splint before you medicate.'),
  });
  await admin.sendRequest('DELETE', `/documents/${pdf.id}`);

  const checklist = await createItem(
    buildChecklist({ publication: requireReading('Starts on Monday.') }),
  );
  const deleted = await createItem(buildMedication());
  await admin.sendRequest('DELETE', `/content/${deleted.id}`);
  return { admin, member, medication, protocol, checklist };
}

const createCapture = (page, app) => async (name, text) => {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
  await app.capture(`changes-${name}`);
};

test('a member reviews changes', async ({ page, app, context }) => {
  const { member, medication, protocol, checklist } =
    await createChangedLibrary();
  const capture = createCapture(page, app);
  await app.open(member);
  await capture('home', 'See all 3 to review');
  await pressButton(page, /See all/);
  await capture('to-review', '3 items');
  await app.navigate('ContentDetail', { id: medication.id });
  await capture('item-notice', 'Read and confirm');

  await context.setOffline(true);
  await app.navigate('ToReview');
  for (const [name, { id }] of Object.entries({
    dose: medication,
    text: protocol,
    'new-item': checklist,
  })) {
    await app.navigate('WhatChanged', { id });
    await capture(name, 'I have read this');
    await pressButton(page, 'I have read this');
    await expect(page.getByText('I have read this')).toHaveCount(0);
  }
  await capture('to-review-empty', 'You’re up to date');
});

test('an admin follows changes', async ({ page, app }) => {
  const { admin, medication, protocol } = await createChangedLibrary();
  const capture = createCapture(page, app);
  await app.open(admin);
  await app.navigate('WhatChanged', { id: medication.id });
  await capture('dose-admin', 'Read by 1 of 3');
  await pressButton(page, /Read by/);
  await capture('read-report', 'Remind 2 members');

  await app.navigate('Revisions', { id: medication.id });
  await capture('history', 'In force on a date');
  await pressButton(page, 'In force on a date');
  await capture('history-date', 'Show all versions');
  await pressButton(page, /^Version 1/);
  await capture('revision', 'Indications');
  await page.getByRole('radio', { name: 'Changes' }).click();
  await capture('revision-comparison', 'Compare with');
  await pressButton(page, 'Restore this version');
  await capture('restore', 'Review Ketamine');
  await pressButton(page, 'Close');

  await app.navigate('Revisions', { id: protocol.id });
  await pressButton(page, /^Version 1/);
  await capture('revision-protocol', 'Pain scale');
  await pressButton(page, /Pain scale/);
  await capture('revision-pdf', 'Page 1');

  await app.navigate('PendingChanges');
  await capture('pending-list', '2 changes');
  await pressButton(page, /Ketamine/);
  await capture('pending', 'Publish or schedule');
  await app.navigate('PendingChange', { id: protocol.id });
  await capture('pending-held', 'Review in the editor');
  await pressButton(page, 'Discard change');
  await capture('pending-discard', 'Discard this change?');
  await pressButton(page, 'Cancel');

  await app.navigate('DeletedItems');
  await capture('deleted-items', /In force until/);
  await app.setApiReachable(false);
  await pressButton(page, /Midazolam/);
  await capture('history-offline', 'Can’t load the history');
});
