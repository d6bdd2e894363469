import { useState } from 'react';
import { parseInRange } from '../../../../calculators';

/**
 * The state of a form of required numbers.
 *
 * @param {Record<string, {label: string, range: object, initialText?: string}>} definitions
 * @returns {{values: Record<string, number> | null, fields: Record<string, object>}}
 *   `values` is null until every field is valid; `fields` holds NumberField props.
 */
export function useNumberFields(definitions) {
  const [texts, setTexts] = useState({});
  const values = {};
  const fields = {};
  Object.entries(definitions).forEach(
    ([name, { label, range, initialText = '' }]) => {
      const text = texts[name] ?? initialText;
      const { value, error } = parseInRange(text, range);
      values[name] = value;
      fields[name] = {
        label,
        unit: range.unit,
        value: text,
        error,
        keyboardType: range.isInteger ? 'number-pad' : 'decimal-pad',
        onChangeText: nextText =>
          setTexts(currentTexts => ({ ...currentTexts, [name]: nextText })),
      };
    },
  );
  return {
    values: Object.values(values).includes(null) ? null : values,
    fields,
  };
}
