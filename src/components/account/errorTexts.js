/** The user's words for the error codes of sign-in, accounts and members. */
export const ACCOUNT_TEXT_BY_CODE = {
  credentials_invalid:
    'That e-mail and password don’t match. Try again, or get a sign-in link.',
  mail_unavailable:
    'The mail server is unavailable, so nothing was sent. Try again later.',
  magic_link_expired: 'This link has expired. Links last 10 minutes.',
  magic_link_used: 'This link was already used. Each link works once.',
  magic_link_invalid: 'This link isn’t valid. It may be old or incomplete.',
  last_admin:
    'An organization needs an admin. Make someone else an admin first.',
};
