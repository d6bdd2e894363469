import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { requireText } from '../../utils/fieldRules';
import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../IconButton';
import { ThemedIcon } from '../ThemedIcon';

// The server holds the rules of formats and lengths, and words their errors.

/** The props that make a field's return key move to the field `name`. */
export const getNextFieldProps = (form, name) => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});

export function DisplayNameField(fieldProps) {
  return (
    <FormTextField
      name="displayName"
      label="Full name"
      rules={requireText('Enter your name.')}
      autoCapitalize="words"
      autoComplete="name"
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      rules={requireText('Enter your e-mail address.')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      trailing={
        <View style={styles.icon}>
          <ThemedIcon icon={Mail} />
        </View>
      }
      {...fieldProps}
    />
  );
}

/** `isNew` marks a password that is being chosen. */
export function PasswordField({
  label = 'Password',
  isNew = false,
  ...fieldProps
}) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={label}
      rules={{
        required: isNew ? 'Choose a password.' : 'Enter your password.',
      }}
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingHorizontal: spacing.md },
});
