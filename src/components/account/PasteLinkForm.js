import { useState } from 'react';
import { parseAppLink } from '../../utils/appLinks';
import { Button } from '../Button';
import { TextField } from '../form/TextField';

/** Takes a sign-in link that did not open the app, and passes it to `onLink`. */
export function PasteLinkForm({ onLink }) {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  const submitLink = () => {
    if (parseAppLink(text)?.token) {
      onLink(text);
    } else {
      setError('Paste the whole link from the e-mail.');
    }
  };

  return (
    <>
      <TextField
        label="Sign-in link"
        hint="If the link doesn’t open the app, copy it and paste it here."
        error={error}
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitLink}
      />
      <Button label="Use this link" onPress={submitLink} />
    </>
  );
}
