import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing, TONES } from '../../styles';
import { getListMarkers, parseMarkdown } from '../../utils/markdown';
import { Divider } from '../Divider';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { InlineText } from './InlineText';
import { MarkdownTable } from './MarkdownTable';

const CALL_INSTRUCTION_PATTERN = /^\W*(call|contact)\b/i;

function Warning({ token }) {
  const { colors } = useTheme();
  const isCallInstruction = CALL_INSTRUCTION_PATTERN.test(token.text);
  const { color, background } = isCallInstruction
    ? TONES.warning
    : TONES.danger;
  return (
    <View style={[styles.warning, { backgroundColor: colors[background] }]}>
      <ThemedIcon
        icon={isCallInstruction ? Phone : TriangleAlert}
        color={color}
        size={20}
      />
      <View style={styles.nestedBlocks}>
        <Blocks
          tokens={token.tokens}
          textProps={{ color, variant: 'secondary', isBold: true }}
        />
      </View>
    </View>
  );
}

function List({ token, textProps }) {
  const markers = getListMarkers(token);
  return (
    <View role="list" style={styles.list}>
      {token.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <ThemedText
            variant="bodyBold"
            color={textProps.color}
            style={[textProps.style, token.ordered && styles.number]}
          >
            {markers[index]}
          </ThemedText>
          <View style={styles.nestedBlocks}>
            <Blocks tokens={item.tokens} textProps={textProps} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Blocks({ tokens, textProps }) {
  return tokens.map((token, index) => {
    switch (token.type) {
      case 'space':
      case 'checkbox':
        return null;
      case 'paragraph':
      case 'text':
        return <InlineText key={index} tokens={token.tokens} {...textProps} />;
      case 'heading':
        return (
          <InlineText
            key={index}
            role="heading"
            tokens={token.tokens}
            {...textProps}
            isBold
          />
        );
      case 'list':
        return <List key={index} token={token} textProps={textProps} />;
      case 'blockquote':
        return <Warning key={index} token={token} />;
      case 'table':
        return <MarkdownTable key={index} token={token} />;
      case 'hr':
        return <Divider key={index} />;
      default:
        return <ThemedText key={index}>{token.text ?? token.raw}</ThemedText>;
    }
  });
}

/**
 * Draws the Markdown `source` with native components. `children`, such as dose
 * chips, follow the text and precede the warnings that end it.
 */
export function Markdown({ source, textStyle, children }) {
  const tokens = useMemo(() => parseMarkdown(source ?? ''), [source]);
  const textProps = { style: textStyle };
  // With no other text, the warnings lead.
  const childrenIndex =
    tokens.map(token => token.type !== 'blockquote').lastIndexOf(true) + 1 ||
    tokens.length;
  return (
    <View style={styles.blocks}>
      <Blocks tokens={tokens.slice(0, childrenIndex)} textProps={textProps} />
      {children}
      <Blocks tokens={tokens.slice(childrenIndex)} textProps={textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  nestedBlocks: { flex: 1, gap: spacing.xs },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg },
  warning: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
