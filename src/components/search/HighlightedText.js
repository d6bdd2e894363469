import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fonts } from '../../styles';

/** Inline text for a ThemedText: `segments` of `{text, isMatch}`, with matches marked. */
export function HighlightedText({ segments }) {
  const { colors } = useTheme();
  const matchColors = {
    backgroundColor: colors.highlight,
    color: colors.onHighlight,
  };
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={[styles.match, matchColors]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.bold },
});
