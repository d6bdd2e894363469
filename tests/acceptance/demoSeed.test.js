import { addCrew, beginSeed } from '../../dev/demo/accounts';
import { getDemoId } from '../../dev/demo/builders';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedDemoOrganization } from '../../dev/demo/seed';
import { signIn } from '../support/accounts';
import { buildProtocol } from '../support/builders';

const apiUrl = process.env.TEST_API_URL;

test('replaces an interrupted seed once, and keeps the finished one', async () => {
  const sendRequest = await beginSeed(apiUrl);
  const { organization } = await sendRequest('POST', '/organizations', {
    name: 'Interrupted',
  });
  const id = getDemoId('Seizure');
  await sendRequest('POST', '/content', buildProtocol({ id }));
  await addCrew(apiUrl, organization.inviteCode);

  await seedDemoOrganization(apiUrl);
  const member = await signIn(DEMO_LOGINS.member);
  await seedDemoOrganization(apiUrl);

  const library = await member.sendRequest('GET', '/sync');
  expect(library.organization.name).toBe('Cedar County Fire Rescue');
  expect(library.pins).toHaveLength(4);
});
