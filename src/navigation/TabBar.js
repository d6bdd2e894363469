import { StyleSheet, View } from 'react-native';
import { ThemedIcon, ThemedText, Touchable } from '../components';
import { useTheme } from '../hooks/useTheme';
import { contentColumn, spacing } from '../styles';

/** The bottom bar. Each route's `options.icon` is its lucide icon. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  isActive && { backgroundColor: colors.accentFill },
                ]}
              />
              <ThemedIcon
                icon={descriptors[route.key].options.icon}
                color={isActive ? 'accentBorder' : 'textMuted'}
              />
              <ThemedText
                variant={isActive ? 'captionBold' : 'caption'}
                color={isActive ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.2}
              >
                {route.name}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
  indicator: { alignSelf: 'stretch', height: 4, marginBottom: 6 },
});
