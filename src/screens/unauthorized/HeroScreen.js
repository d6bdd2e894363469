import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { IconButton, ThemedText } from '../../components';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { SurfaceContext } from '../../hooks/useSurfaceColor';
import { useTheme } from '../../hooks/useTheme';
import { fonts, sizes, spacing } from '../../styles';

const HERO_RADIUS = 30;
const MIN_FULL_HERO_WINDOW_HEIGHT = 700;

// The drawing of assets/icon/icon.svg.
const LOGO_PATH =
  'M47,22h14a8,8 0 0 1 8,8v6h7a8,8 0 0 1 8,7.3l2.8,30a8,8 0 0 1 -8,8.7h-49.6a8,8 0 0 1 -8,-8.7l2.8,-30a8,8 0 0 1 8,-7.3h7v-6a8,8 0 0 1 8,-8zM46,29v7h16v-7zM50,46v9h-9v8h9v9h8v-9h9v-8h-9v-9z';

function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.paper, borderRadius: size * 0.28 }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
        <Path d={LOGO_PATH} fill={colors.onAccent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

function Hero({ isCompact, hasBackButton }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.hero,
        { backgroundColor: colors.accentFill, paddingTop: insets.top },
      ]}
    >
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <Logo size={isCompact ? 40 : 84} />
        <ThemedText
          variant={isCompact ? 'dose' : 'display'}
          color="onAccent"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          Jumpbag
        </ThemedText>
        {!isCompact && (
          <ThemedText
            variant="bodyBold"
            color="onAccent"
            style={styles.centered}
          >
            Your protocols, with or without signal
          </ThemedText>
        )}
      </View>
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          label="Back"
          color="onAccent"
          onPress={() => navigation.goBack()}
          style={[
            styles.backButton,
            { top: insets.top + spacing.lg, left: insets.left + spacing.sm },
          ]}
        />
      )}
    </View>
  );
}

/**
 * The frame of the screens before the library opens. Its hero shrinks for the
 * keyboard, on a short screen, and with `isCompact`.
 */
export function HeroScreen({
  title,
  message,
  isCompact = false,
  hasBackButton = false,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardVisibility();
  const isShort = useWindowDimensions().height < MIN_FULL_HERO_WINDOW_HEIGHT;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.card }]}
    >
      {isFocused && <StatusBar barStyle="dark-content" />}
      <Hero
        isCompact={isCompact || isShort || isKeyboardVisible}
        hasBackButton={hasBackButton}
      />
      <ScrollView
        style={styles.fill}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.body,
          { paddingBottom: insets.bottom + spacing.xxl },
        ]}
      >
        <View style={styles.titles}>
          <ThemedText role="heading" variant="display" style={styles.centered}>
            {title}
          </ThemedText>
          {message ? (
            <ThemedText color="textMuted" style={styles.centered}>
              {message}
            </ThemedText>
          ) : null}
        </View>
        <SurfaceContext value="card">{children}</SurfaceContext>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: {
    borderBottomLeftRadius: HERO_RADIUS,
    borderBottomRightRadius: HERO_RADIUS,
  },
  brand: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingTop: 40,
    paddingBottom: 36,
  },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.touchTarget,
    paddingVertical: spacing.xl,
  },
  name: { fontFamily: fonts.black },
  backButton: { position: 'absolute' },
  body: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  titles: { gap: spacing.xs },
  centered: { textAlign: 'center' },
});
