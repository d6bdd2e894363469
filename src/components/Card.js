import { StyleSheet, View } from 'react-native';
import { SurfaceContext } from '../hooks/useSurfaceColor';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../styles';
import { SectionTitle } from './SectionTitle';

/** A padded surface that spaces its children, with an optional `title` and `action`. */
export function Card({ title, action, style, children, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...viewProps}
    >
      {title ? <SectionTitle title={title} action={action} /> : null}
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
});
