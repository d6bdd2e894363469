import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { ThemedIcon, ThemedText, Touchable } from '../../../components';
import { useTheme } from '../../../hooks/useTheme';
import { radius, sizes, spacing } from '../../../styles';

const LABELS_BY_MODE = {
  medical: 'Search protocols, drugs, PDFs',
  operations: 'Search SOPs, checklists, gear',
};

/** Looks like a search field, and opens the Search screen. */
export function SearchButton({ mode }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      style={[styles.button, { backgroundColor: colors.card }]}
    >
      <ThemedIcon icon={Search} color="textMuted" size={22} />
      <ThemedText color="textMuted" style={styles.label}>
        {LABELS_BY_MODE[mode]}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
