import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, IconButton } from '../../../../../components';
import { spacing } from '../../../../../styles';

/**
 * Moves and removes entry `index` of a useEntryList `list`.
 *
 * @param {object} props
 * @param {string} props.name Names the entry for the user: "step 2".
 * @param {(entry: object) => string} props.getRemovalMessage What removing loses; empty removes without asking.
 * @param {React.ReactNode} [props.removalDetail]
 * @param {() => void} [props.onRemove] Called just before the entry is removed.
 */
export function EntryControls({
  list,
  index,
  name,
  getRemovalMessage,
  removalDetail,
  onRemove,
}) {
  const [removalMessage, setRemovalMessage] = useState('');

  function removeEntry() {
    onRemove?.();
    list.remove(index);
  }

  function requestRemoval() {
    const message = getRemovalMessage(list.getEntry(index));
    if (message) {
      setRemovalMessage(message);
    } else {
      removeEntry();
    }
  }

  return (
    <View style={styles.controls}>
      {list.entries.length > 1 && (
        <>
          <IconButton
            icon={ArrowUp}
            color="textMuted"
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => list.move(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            color="textMuted"
            label={`Move ${name} down`}
            disabled={index === list.entries.length - 1}
            onPress={() => list.move(index, index + 1)}
          />
        </>
      )}
      <IconButton
        icon={Trash2}
        color="textMuted"
        label={`Remove ${name}`}
        onPress={requestRemoval}
      />
      <ConfirmSheet
        isVisible={removalMessage !== ''}
        title={`Remove ${name}?`}
        message={removalMessage}
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeEntry}
        onClose={() => setRemovalMessage('')}
      >
        {removalDetail}
      </ConfirmSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
});
