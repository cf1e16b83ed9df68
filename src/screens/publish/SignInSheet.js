import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import CredentialFields from '../../components/publish/CredentialFields.js';
import AppText from '../../components/shared/AppText.js';
import Notice from '../../components/shared/Notice.js';
import PillButton from '../../components/shared/PillButton.js';
import Sheet from '../../components/shared/Sheet.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';

const BLANK = { displayName: '', email: '', password: '' };

const SIGNING_IN = { title: 'Sign in', question: 'New here?', otherWay: 'Create an account' };
const REGISTERING = {
  title: 'Create account',
  question: 'Have an account?',
  otherWay: 'Sign in instead',
};

/** Signs in or creates an account. The server holds each field's rules, and names the one at fault. */
export default function SignInSheet({ reason, onClose }) {
  const { account } = useServices().publishing;
  const [typed, setTyped] = useState(BLANK);
  const [isNew, setIsNew] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const { title, question, otherWay } = isNew ? REGISTERING : SIGNING_IN;

  function handleSubmit() {
    if (isBusy) return;
    Keyboard.dismiss();
    setFailure(null);
    setIsBusy(true);
    const { email, password } = typed;
    const attempt = isNew ? account.register(typed) : account.signIn({ email, password });
    attempt.then(onClose, setFailure).finally(() => setIsBusy(false));
  }

  function handleChange(field, text) {
    setTyped((before) => ({ ...before, [field]: text }));
    if (failure?.field === field) setFailure(null);
  }

  function handleSwitch() {
    setIsNew(!isNew);
    setFailure(null);
  }

  const wasRefused = failure?.status < 500;
  const submitButton = (
    <PillButton label={title} tone="main" isBusy={isBusy} onPress={handleSubmit} />
  );
  return (
    <Sheet
      title={title}
      width={680}
      action={submitButton}
      holdsTyping={typed !== BLANK}
      onClose={onClose}
    >
      <CredentialFields
        typed={typed}
        isNew={isNew}
        failure={failure}
        onChange={handleChange}
        onSubmit={handleSubmit}
      />
      {reason && !failure && <Notice icon="information" color={PALETTE.gold} message={reason} />}
      {failure && !failure.field && (
        <Notice message={failure.message} onRetry={wasRefused ? undefined : handleSubmit} />
      )}
      <View style={styles.otherWay}>
        <AppText kind="muted">{question}</AppText>
        <PillButton label={otherWay} disabled={isBusy} onPress={handleSwitch} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  otherWay: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
});
