import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { contentColumn, sizes, spacing } from '../styles';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

/** The bar above a Screen. It has a back button on every stack route but the first. */
export function ScreenHeader({
  title,
  subtitle,
  titleContent,
  actions,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const canGoBack = useNavigationState(
    state => state.type === 'stack' && state.routes[0].key !== route.key,
  );

  return (
    <View style={{ backgroundColor: colors.card, paddingTop: insets.top }}>
      <View style={styles.column}>
        <View style={styles.titleRow}>
          {canGoBack && (
            <IconButton
              icon={ArrowLeft}
              label="Back"
              onPress={() => navigation.goBack()}
              style={styles.backButton}
            />
          )}
          <View style={styles.titles}>
            {titleContent ?? (
              <ThemedText role="heading" variant="title">
                {title}
              </ThemedText>
            )}
            {subtitle ? (
              <ThemedText variant="secondary" color="textMuted">
                {subtitle}
              </ThemedText>
            ) : null}
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  backButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
