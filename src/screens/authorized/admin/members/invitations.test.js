import { ApiError } from '../../../../api/errors';
import { parseAddressList, sendInvitations } from './invitations';

test.each([
  ['a@x.org b@x.org;c@x.org,\r\nd@x.org', ['a', 'b', 'c', 'd']],
  ['"Park, Lee" <Lee@X.org>; J. Doe (doe@x.org)', ['lee', 'doe']],
  ['Name\tE-mail\nLee Park\tlee@x.org\nLee\tLEE@x.org', ['lee']],
  ["mailto:o'neil@x.org", ["o'neil"]],
])('finds the addresses in %j', (text, localParts) => {
  expect(parseAddressList(text)).toEqual(
    localParts.map(localPart => `${localPart}@x.org`),
  );
});

test('keeps an address that lacks its @, so that the typo is reported', () => {
  expect(parseAddressList('lee.x.org')).toEqual(['lee.x.org']);
});

test('skips a refused address, and stops when the mail server fails', async () => {
  const outage = new ApiError({ code: 'mail_unavailable' });
  const post = jest
    .fn()
    .mockRejectedValueOnce(new ApiError({ fields: { email: 'Invalid.' } }))
    .mockResolvedValueOnce({})
    .mockRejectedValueOnce(outage);

  const outcome = await sendInvitations({ post }, [...'abcd'], () => {});

  expect(outcome).toEqual({
    sentCount: 1,
    refusals: [{ address: 'a', reason: 'Invalid.' }],
    unsentAddresses: ['c', 'd'],
    error: outage,
  });
});
