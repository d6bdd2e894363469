import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fonts } from '../../styles';
import { getLinkedItemId } from '../../utils/markdown';
import { bindUnits } from '../../utils/quantityText';
import { ThemedText } from '../ThemedText';

function getEmphasisFont({ isBold, isItalic }) {
  if (isItalic) {
    return isBold ? fonts.boldItalic : fonts.italic;
  }
  return isBold ? fonts.bold : fonts.regular;
}

function ItemLink({ itemId, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Text
      role="link"
      onPress={() =>
        navigation.dispatch(StackActions.push('ContentDetail', { id: itemId }))
      }
      style={[styles.link, { color: colors.accentText }]}
    >
      {children}
    </Text>
  );
}

function renderTokens(tokens, emphasis) {
  return tokens.map((token, index) => {
    const itemId = getLinkedItemId(token);
    if (itemId) {
      return (
        <ItemLink key={index} itemId={itemId}>
          {renderTokens(token.tokens, { ...emphasis, isBold: true })}
        </ItemLink>
      );
    }
    if (token.type === 'strong' || token.type === 'em') {
      const innerEmphasis = {
        ...emphasis,
        [token.type === 'em' ? 'isItalic' : 'isBold']: true,
      };
      return (
        <Text
          key={index}
          style={{ fontFamily: getEmphasisFont(innerEmphasis) }}
        >
          {renderTokens(token.tokens, innerEmphasis)}
        </Text>
      );
    }
    if (token.type === 'br') {
      return '\n';
    }
    // Any other syntax shows as typed, so that no character is lost.
    return token.type === 'escape' ? token.text : bindUnits(token.raw);
  });
}

/** Draws marked's inline `tokens` as one ThemedText. */
export function InlineText({ tokens, isBold = false, style, ...textProps }) {
  return (
    <ThemedText
      style={[style, { fontFamily: getEmphasisFont({ isBold }) }]}
      {...textProps}
    >
      {renderTokens(tokens, { isBold })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  link: { fontFamily: fonts.bold, textDecorationLine: 'underline' },
});
