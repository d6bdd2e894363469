import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles';
import { IconTile } from './IconTile';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup or RowList. `title` and `subtitle` are strings or inline
 * text. `leading` replaces the icon tile and `trailing` replaces the chevron.
 * `actions` holds controls of their own, outside the row's touch target.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleLineCount,
  trailing,
  actions,
  onPress,
  ...rowProps
}) {
  const Container = onPress ? Touchable : View;
  const chevron = onPress && !actions && (
    <ThemedIcon icon={ChevronRight} color="accentText" size={20} />
  );
  return (
    <View style={styles.container}>
      <Container style={styles.row} onPress={onPress} {...rowProps}>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <View style={styles.texts}>
          <ThemedText
            variant="bodyBold"
            color={tone === 'danger' ? 'danger' : 'text'}
          >
            {title}
          </ThemedText>
          {subtitle ? (
            <ThemedText
              variant="secondary"
              color="textMuted"
              numberOfLines={subtitleLineCount}
            >
              {subtitle}
            </ThemedText>
          ) : null}
        </View>
        {trailing ?? chevron}
      </Container>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
