import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { SurfaceContext } from '../hooks/useSurfaceColor';
import { useTheme } from '../hooks/useTheme';
import { contentColumn, spacing } from '../styles';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { RunningTimerBar } from './timers/RunningTimerBar';

// Fixed bars at a larger scale would leave the body no room above the keyboard.
const MAX_BAR_FONT_SCALE = 1.3;

/**
 * The frame of every screen: header, offline banner, body and footer, clear of
 * the safe areas and the keyboard.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {React.ReactNode} [props.titleContent] Replaces the title, such as a search field.
 * @param {React.ReactNode} [props.actions] IconButtons at the right of the title.
 * @param {React.ReactNode} [props.headerContent] Fixed under the title.
 * @param {React.ReactNode} [props.footer] Fixed at the bottom, above the keyboard.
 * @param {boolean} [props.isScrollable] False for a body that scrolls itself and has no padding.
 * @param {object} [props.refresh] The result of useSyncRefresh(), for pull-to-refresh.
 * @param {object} [props.scrollProps] Passed to the ScrollView, `ref` included.
 */
export function Screen({
  headerContent,
  footer,
  isScrollable = true,
  refresh,
  scrollProps,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <ScreenHeader {...headerProps}>{headerContent}</ScreenHeader>
        <RunningTimerBar />
        <OfflineBanner />
      </MaxFontScaleContext>
      <SurfaceContext value="page">
        {isScrollable ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              refresh && (
                <RefreshControl tintColor={colors.textMuted} {...refresh} />
              )
            }
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </SurfaceContext>
      <View
        style={[
          { paddingBottom: isAboveTabBar ? undefined : insets.bottom },
          footer && [
            styles.footerBar,
            { backgroundColor: colors.card, borderTopColor: colors.divider },
          ],
        ]}
      >
        {footer ? (
          <View style={styles.footer}>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              {footer}
            </MaxFontScaleContext>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footerBar: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
