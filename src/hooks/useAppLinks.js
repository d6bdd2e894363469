import { createContext, useContext } from 'react';

export const AppLinksContext = createContext(null);

/**
 * @returns {{
 *   inviteCode: string | null,
 *   openLink: (text: string) => void,
 *   setIsPasswordResetRequested: (isRequested: boolean) => void,
 * }} `inviteCode` is that of the last invitation link. After a requested
 *   password reset, a sign-in link leads to the form for a new password.
 */
export function useAppLinks() {
  return useContext(AppLinksContext);
}
