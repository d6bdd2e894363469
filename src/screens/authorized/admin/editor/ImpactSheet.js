import { useSelector } from 'react-redux';
import { ConfirmSheet, Notice } from '../../../../components';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { formatCount } from '../../../../utils/text';
import { findLinkingProtocols, joinTitles } from './linkedProtocols';

const ACTIONS = {
  delete: {
    verb: 'Delete',
    message:
      'This removes it from every phone, with its pins and links. Published versions stay in the history.',
    effect: 'will lose these doses',
  },
  unpublish: {
    verb: 'Unpublish',
    message: 'Crews lose it at their next sync. It stays here as a draft.',
    effect: 'will show “Medication not available”',
  },
};

/** Names the protocols that link the given medications or dose rows. */
export function AffectedProtocols({ field, ids, effect }) {
  const protocols = findLinkingProtocols(
    useSelector(selectContentItems),
    field,
    ids,
  ).filter(protocol => !ids.includes(protocol.id));
  if (protocols.length === 0) {
    return null;
  }
  return (
    <Notice
      message={`${formatCount(protocols.length, 'protocol')} ${effect}: ${joinTitles(protocols)}`}
    />
  );
}

/**
 * Confirms the `action`, 'delete' or 'unpublish', on `items`, and lists the
 * protocols affected. Other props go to ConfirmSheet.
 */
export function ImpactSheet({ action, items, ...sheetProps }) {
  if (!sheetProps.isVisible) {
    return null;
  }
  const { verb, message, effect } = ACTIONS[action];
  const subject =
    items.length === 1 ? items[0].title : formatCount(items.length, 'item');
  return (
    <ConfirmSheet
      title={`${verb} ${subject}?`}
      message={message}
      confirmLabel={verb}
      isDestructive
      {...sheetProps}
    >
      <AffectedProtocols
        field="medicationId"
        ids={items.map(item => item.id)}
        effect={effect}
      />
    </ConfirmSheet>
  );
}
