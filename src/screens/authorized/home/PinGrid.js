import { useFocusEffect } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useCallback, useState } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';
import {
  Button,
  GroupLabel,
  OptionSheet,
  showToast,
} from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { removePin, reorderPins } from '../../../redux/pinThunks';
import { sizes, spacing } from '../../../styles';
import { DRAG_DELAY_MS, PinTile, REMOVED_TARGET } from './PinTile';
import { useTargetResolver } from './useTargetResolver';

const MIN_TILE_WIDTH = 160;

const MOVE_EARLIER = {
  value: 'moveEarlier',
  label: 'Move earlier',
  icon: ArrowLeft,
};
const MOVE_LATER = {
  value: 'moveLater',
  label: 'Move later',
  icon: ArrowRight,
};
const UNPIN = { value: 'unpin', label: 'Unpin', icon: PinOff, tone: 'danger' };

function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(
    1,
    Math.floor(
      Math.min(width, sizes.contentWidth) /
        (MIN_TILE_WIDTH * Math.max(1, fontScale * 0.8)),
    ),
  );
}

/** The `pins` of one mode. A long press starts a drag and shows the unpin buttons. */
export function PinGrid({ pins, scrollViewRef }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const resolveTarget = useTargetResolver();
  const columnCount = useColumnCount();
  const [isEditing, setIsEditing] = useState(false);
  const [menuPinId, setMenuPinId] = useState(null);
  const pinIds = pins.map(pin => pin.id);
  const menuPin = pins.find(pin => pin.id === menuPinId);

  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  const getTarget = pin => resolveTarget(pin) ?? REMOVED_TARGET;
  const listActions = pin =>
    [
      pin.id !== pinIds[0] && MOVE_EARLIER,
      pin.id !== pinIds[pinIds.length - 1] && MOVE_LATER,
      UNPIN,
    ].filter(Boolean);

  const runAction = (pin, actionName) => {
    if (actionName === UNPIN.value) {
      dispatch(removePin(pin.id));
      showToast('Unpinned');
      return;
    }
    const newIndex =
      pinIds.indexOf(pin.id) + (actionName === MOVE_EARLIER.value ? -1 : 1);
    const orderedIds = pinIds.filter(id => id !== pin.id);
    orderedIds.splice(newIndex, 0, pin.id);
    dispatch(reorderPins(orderedIds));
    AccessibilityInfo.announceForAccessibility(
      `Position ${newIndex + 1} of ${pins.length}`,
    );
  };

  const renderPin = ({ item: pin }) => {
    const target = getTarget(pin);
    return (
      <PinTile
        target={target}
        actions={listActions(pin)}
        isEditing={isEditing}
        onPress={
          isEditing || !target.open ? () => setMenuPinId(pin.id) : target.open
        }
        onAction={actionName => runAction(pin, actionName)}
      />
    );
  };

  return (
    <>
      <View style={styles.labelRow}>
        <GroupLabel style={styles.label}>
          {isEditing ? 'Hold and drag to reorder' : 'Pinned'}
        </GroupLabel>
        <Button
          variant="text"
          label={isEditing ? 'Done' : 'Edit'}
          aria-label={isEditing ? 'Done editing pins' : 'Edit pins'}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      <Sortable.Grid
        data={pins}
        renderItem={renderPin}
        columns={columnCount}
        rowGap={spacing.md}
        columnGap={spacing.md}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemScale={1.05}
        inactiveItemOpacity={0.8}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragStart={() => {
          setIsEditing(true);
          haptics.vibrate('tick');
        }}
        onDragEnd={({ indexToKey }) => dispatch(reorderPins(indexToKey))}
      />
      {menuPin && (
        <OptionSheet
          isVisible
          title={getTarget(menuPin).title}
          options={listActions(menuPin)}
          onSelect={actionName => runAction(menuPin, actionName)}
          onClose={() => setMenuPinId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
  },
  label: { flex: 1, marginTop: 0, paddingVertical: spacing.md },
});
