import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ChipRow, ThemedText } from '../../../components';
import { selectContentItems } from '../../../redux/slices/librarySlice';
import { findRelatedItems, listCoveredRanges } from '../../../search/catalog';
import { sizes } from '../../../styles';
import { getContentType } from '../../../utils/contentTypes';

/** Links to the items that cover `page` or attach the file, where the dose chips are. */
export function RelatedItems({ document, page }) {
  const navigation = useNavigation();
  const content = useSelector(selectContentItems);
  const items = findRelatedItems(content, document, page);

  if (items.length === 0) {
    // The row keeps its height between protocols, so that the pages do not jump.
    return listCoveredRanges(content, document).length > 0 ? (
      <View style={styles.emptyRow}>
        <ThemedText variant="secondary" color="textMuted">
          Nothing in the library links to this page
        </ThemedText>
      </View>
    ) : null;
  }
  return (
    <ChipRow>
      {items.map(item => (
        <Chip
          key={item.id}
          icon={getContentType(item).icon}
          trailingIcon={ChevronRight}
          label={item.title}
          aria-label={`Open ${item.title}`}
          onPress={() => navigation.navigate('ContentDetail', { id: item.id })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  emptyRow: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
