/**
 * Helpers of the acceptance tests, which render the real App against one real
 * server. Each test creates an organization of its own:
 *
 *   const organization = await createOrganization();
 *   const { admin } = organization;
 *   const medication = await admin.sendRequest('POST', '/content', buildMedication());
 *   const device = await renderApp({ account: await addMember(organization) });
 *   await device.setAirplaneMode(true);
 *   await device.launchApp();
 *   await device.navigate('ContentDetail', { id: medication.id });
 *   expect(await screen.findByText('Benzodiazepine')).toBeOnTheScreen();
 *
 * This module loads the whole App. A test that renders no screen, and any
 * Playwright test, imports from the individual files.
 */
export * from './accounts';
export * from './builders';
export * from './device';
export * from './pdfs';
export * from './testServer';
export * from './waitUntil';
