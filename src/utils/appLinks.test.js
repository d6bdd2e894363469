import { parseAppLink } from './appLinks';

test.each([
  ['jumpbag://sign-in?token=a-B_1', { token: 'a-B_1' }],
  ['Sign in: <https://example.com/ems/open#token=abc>.', { token: 'abc' }],
  ['jumpbag://join?code=ABCD2345', { inviteCode: 'ABCD2345' }],
  ['https://example.com/open#code=ABCD2345', { inviteCode: 'ABCD2345' }],
  ['jumpbag://sign-in?token=', null],
  ['https://example.com/?token=abc', null],
])('parses %s', (text, expected) => {
  expect(parseAppLink(text)).toEqual(expected);
});
