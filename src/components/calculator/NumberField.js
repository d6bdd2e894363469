import { useState } from 'react';
import { TextField } from '..';

/**
 * A decimal input. An empty field shows its `error` as a muted hint until the
 * user has visited it or `isSubmitted`, so that a new form does not open in red.
 */
export function NumberField({
  value,
  error,
  hint,
  isSubmitted = false,
  onChangeText,
  ...fieldProps
}) {
  const [isVisited, setIsVisited] = useState(false);
  const showsError = isSubmitted || isVisited || value !== '';
  return (
    <TextField
      value={value}
      error={showsError ? error : null}
      hint={error ?? hint}
      keyboardType="decimal-pad"
      autoComplete="off"
      autoCorrect={false}
      // Only a prefilled value: a late selection would swallow a typed digit.
      selectTextOnFocus={!isVisited && value !== ''}
      onBlur={() => setIsVisited(true)}
      onChangeText={text => {
        setIsVisited(true);
        onChangeText(text);
      }}
      {...fieldProps}
    />
  );
}
