// Each matches the app's own scheme, and the e-mailed link that leads to it.
const SIGN_IN_PATTERN = /(?:jumpbag:\/\/sign-in\/?\?|\/open#)token=([\w-]+)/;
const JOIN_PATTERN = /(?:jumpbag:\/\/join\/?\?|\/open#)code=(\w+)/;

/** @returns {{token: string} | {inviteCode: string} | null} The first link found in `text`. */
export function parseAppLink(text) {
  const token = SIGN_IN_PATTERN.exec(text)?.[1];
  if (token) {
    return { token };
  }
  const inviteCode = JOIN_PATTERN.exec(text)?.[1];
  return inviteCode ? { inviteCode } : null;
}
