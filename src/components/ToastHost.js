import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../styles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

// Clears a footer button or the tab bar.
const BOTTOM_CLEARANCE = 92;

/**
 * Shows and announces a short message. An open sheet covers toasts, so a sheet
 * shows its errors with ErrorNotice.
 *
 * @param {string} message
 * @param {'success' | 'info' | 'error'} [type]
 */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBody({ icon, message }) {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <ThemedIcon icon={icon} color="accentOnInverse" size={20} />
      <ThemedText
        variant="secondaryBold"
        color="onInverse"
        style={styles.message}
      >
        {message}
      </ThemedText>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastBody icon={CircleCheck} message={text1} />,
  info: ({ text1 }) => <ToastBody icon={Info} message={text1} />,
  error: ({ text1 }) => <ToastBody icon={CircleAlert} message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  message: { flexShrink: 1 },
});
