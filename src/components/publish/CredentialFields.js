import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '../../constants/mixdownLimits.js';
import TextField from '../shared/TextField.js';
import { useFieldLayout } from './useFieldLayout.js';

/** Email and password, and for a new account its artist name. `failure` may name one as `field`. */
export default function CredentialFields({ typed, isNew, failure, onChange, onSubmit }) {
  const emailInput = useRef(null);
  const passwordInput = useRef(null);
  const layout = useFieldLayout();

  const propsOf = (field) => ({
    value: typed[field],
    error: failure?.field === field ? failure.message : null,
    onChangeText: (text) => onChange(field, text),
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    style: [layout.field, styles.levelled],
  });

  return (
    <View style={layout.fields}>
      {isNew && (
        <TextField
          {...propsOf('displayName')}
          label="Artist name"
          autoCapitalize="words"
          onSubmitEditing={() => emailInput.current.focus()}
        />
      )}
      <TextField
        {...propsOf('email')}
        ref={emailInput}
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <TextField
        {...propsOf('password')}
        ref={passwordInput}
        label="Password"
        placeholder={isNew ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a row of fields level when the error above one of them wraps.
  levelled: { justifyContent: 'flex-end' },
});
