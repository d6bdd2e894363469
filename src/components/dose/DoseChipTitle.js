import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ThemedText, Touchable } from '..';
import { formatRoute } from '../../calculators';
import { sizes, textVariants } from '../../styles';

// Grows the name's touch target to 48 without moving the text.
const NAME_OVERHANG =
  (sizes.touchTarget - textVariants.bodyBold.lineHeight) / 2;

/** The drug name as a link, and the route. Other touches pass through to the chip. */
export function DoseChipTitle({ medication, doseRow, showsMedicationName }) {
  const navigation = useNavigation();
  return (
    <View style={styles.title}>
      {showsMedicationName && (
        <Touchable
          role="link"
          onPress={() =>
            navigation.dispatch(
              StackActions.push('ContentDetail', { id: medication.id }),
            )
          }
          style={styles.nameTarget}
        >
          <ThemedText variant="bodyBold" style={styles.name}>
            {medication.title}
          </ThemedText>
        </Touchable>
      )}
      <View style={styles.route}>
        <ThemedText variant="bodyBold">{formatRoute(doseRow.route)}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    pointerEvents: 'box-none',
  },
  nameTarget: {
    flexShrink: 1,
    marginVertical: -NAME_OVERHANG,
    paddingVertical: NAME_OVERHANG,
  },
  name: { textDecorationLine: 'underline' },
  route: { flexShrink: 1, pointerEvents: 'none' },
});
