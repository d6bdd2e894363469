import { inviteMember } from '../../../../api/members';

export const MAX_INVITATION_COUNT = 200;

const ENTRY_SEPARATOR_PATTERN = /[,;\n]/;
const WORD_SEPARATOR_PATTERN = /[\s<>"():]+/;

/**
 * Returns the distinct addresses of a typed or pasted list, which may have names
 * beside them. A word that looks like an address without its "@" is kept, so
 * that the server's refusal shows the typo.
 */
export function parseAddressList(text) {
  const addresses = text.split(ENTRY_SEPARATOR_PATTERN).flatMap(entry => {
    const words = entry.toLowerCase().split(WORD_SEPARATOR_PATTERN);
    const addressWords = words.filter(word => word.includes('@'));
    return addressWords.length > 0
      ? addressWords
      : words.filter(word => /\w\.\w\w/.test(word));
  });
  return [...new Set(addresses)];
}

/**
 * Invites each of `addresses` in turn. A refused address is skipped. Any other
 * failure would repeat, so it stops the run and is returned as `error`.
 *
 * @returns {Promise<{sentCount: number, refusals: {address: string, reason: string}[], unsentAddresses: string[], error: Error | null}>}
 */
export async function sendInvitations(api, addresses, onProgress) {
  const refusals = [];
  for (const [index, address] of addresses.entries()) {
    onProgress(index / addresses.length);
    try {
      await inviteMember(api, address);
    } catch (error) {
      if (!error.fields?.email) {
        const sentCount = index - refusals.length;
        const unsentAddresses = addresses.slice(index);
        return { sentCount, refusals, unsentAddresses, error };
      }
      refusals.push({ address, reason: error.fields.email });
    }
  }
  const sentCount = addresses.length - refusals.length;
  return { sentCount, refusals, unsentAddresses: [], error: null };
}
