import { StyleSheet, Text } from 'react-native';
import { ThemedText } from '../../../../components';
import { useTheme } from '../../../../hooks/useTheme';
import { fonts } from '../../../../styles';

const describePart = ({ kind, text }) =>
  kind === 'unchanged' ? text : `(${kind}: ${text.trim()}) `;

function ChangedWords({ kind, text }) {
  const { colors } = useTheme();
  const tone = kind === 'added' ? 'success' : 'danger';
  const words = text.trimEnd();
  return (
    <>
      <Text
        style={[
          styles[kind],
          { color: colors[tone], backgroundColor: colors[`${tone}Tint`] },
        ]}
      >
        {words}
      </Text>
      {/* Without a space, a removed 10 and an added 5 would read as 105. */}
      {text.slice(words.length) || ' '}
    </>
  );
}

/** Draws the result of diffText: removed words struck through, added words underlined. */
export function DiffText({ parts, ...textProps }) {
  if (parts.length === 0) {
    return null;
  }
  const hasChange = parts.some(part => part.kind !== 'unchanged');
  return (
    <ThemedText
      aria-label={hasChange ? parts.map(describePart).join('') : undefined}
      {...textProps}
    >
      {parts.map((part, index) =>
        part.kind === 'unchanged' ? (
          part.text.replace(/\S$/, '$& ')
        ) : (
          <ChangedWords key={index} {...part} />
        ),
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  added: { fontFamily: fonts.bold, textDecorationLine: 'underline' },
  removed: { textDecorationLine: 'line-through' },
});
