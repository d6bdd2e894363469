import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../../hooks/useFontScale';
import { SurfaceContext } from '../../hooks/useSurfaceColor';
import { useTheme } from '../../hooks/useTheme';
import { contentColumn, radius, spacing } from '../../styles';
import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';

const SLIDE_DISTANCE = 80;

function SheetPanel({
  title,
  headerContent,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.overlay,
        { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.lg },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.panel,
          {
            backgroundColor: colors.sheet,
            paddingBottom: insets.bottom + spacing.xs,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.titleRow}>
          <ThemedText role="heading" variant="heading" style={styles.title}>
            {title}
          </ThemedText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        {headerContent ? (
          <View style={styles.section}>{headerContent}</View>
        ) : null}
        {isScrollable ? (
          <ScrollView
            style={styles.scrollView}
            contentContainerStyle={styles.section}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={[styles.section, styles.footer]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A modal sheet with a `title`, fixed `headerContent` and `footer`, and a body
 * that scrolls unless `isScrollable` is false. Its children mount only while
 * it is visible. A sheet that opens over another is rendered inside it, and
 * closes first: iOS dismisses only one of two modals that close together.
 */
export function BottomSheet({ isVisible, ...panelProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SurfaceContext value="sheet">
        <MaxFontScaleContext value={null}>
          <SheetPanel {...panelProps} />
        </MaxFontScaleContext>
      </SurfaceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
});
