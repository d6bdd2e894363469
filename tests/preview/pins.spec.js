const { randomUUID } = require('node:crypto');
const { createOrganization } = require('../support/accounts');
const { buildProtocol } = require('../support/builders');
const { expect, test } = require('../support/playwright');

const TITLES = ['Burns', 'Seizure', 'Stroke'];

async function createPinnedProtocols(account) {
  const titlesById = {};
  for (const [position, title] of TITLES.entries()) {
    const { id } = await account.sendRequest(
      'POST',
      '/content',
      buildProtocol({ title }),
    );
    await account.sendRequest('PUT', `/pins/${randomUUID()}`, {
      mode: 'medical',
      targetType: 'content',
      targetId: id,
      position,
    });
    titlesById[id] = title;
  }
  return titlesById;
}

test('dragging a pin after a long press saves the new order', async ({
  page,
  app,
}) => {
  const { admin } = await createOrganization();
  const titlesById = await createPinnedProtocols(admin);
  const getTile = title =>
    page.getByRole('button', { name: `${title}, Protocol` });
  const fetchPinTitles = async () => {
    const { pins } = await admin.sendRequest('GET', '/sync');
    return pins
      .sort((first, second) => first.position - second.position)
      .map(pin => titlesById[pin.targetId]);
  };
  await app.open(admin);

  await getTile('Stroke').hover();
  const { x, y, width, height } = await getTile('Burns').boundingBox();
  await page.mouse.down();
  await expect(page.getByText('Hold and drag to reorder')).toBeVisible();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await expect
    .poll(async () => (await getTile('Burns').boundingBox()).x)
    .toBeGreaterThan(x + width);
  await page.mouse.up();

  await expect.poll(fetchPinTitles).toEqual(['Stroke', 'Burns', 'Seizure']);
  await expect(page.getByRole('dialog')).toBeHidden();
});
