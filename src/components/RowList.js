import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { contentColumn, radius, spacing } from '../styles';
import { Divider } from './Divider';

const getItemId = item => item.id;

// FlashList otherwise holds the first visible row still, hiding rows added above it.
const SCROLL_ANCHORING = { disabled: true };

/**
 * A virtualized list for a Screen with `isScrollable={false}`. `renderRow(item,
 * index)` draws the rows of one continuous card, or its own cards when
 * `hasSeparateCards`. `header`, `footer` and `empty` are elements; other props,
 * such as those of useSyncRefresh(), go to FlashList.
 */
export function RowList({
  items,
  renderRow,
  hasSeparateCards = false,
  header,
  footer,
  empty,
  ...listProps
}) {
  const { colors } = useTheme();

  const renderItem = ({ item, index }) =>
    hasSeparateCards ? (
      <View style={styles.separateCard}>{renderRow(item, index)}</View>
    ) : (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
          { backgroundColor: colors.card },
        ]}
      >
        {index > 0 && <Divider />}
        {renderRow(item, index)}
      </View>
    );

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemId}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListFooterComponent={
          footer ? <View style={styles.footer}>{footer}</View> : null
        }
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  separateCard: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
