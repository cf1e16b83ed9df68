import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import AppText from '../../components/shared/AppText.js';
import ConfirmSheet from '../../components/shared/ConfirmSheet.js';
import Icon from '../../components/shared/Icon.js';
import PillButton from '../../components/shared/PillButton.js';
import RuledHeading from '../../components/shared/RuledHeading.js';
import Sheet from '../../components/shared/Sheet.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useTask } from '../useTask.js';
import OwnSongs from './OwnSongs.js';
import SignInGate from './SignInGate.js';

export default function AccountSheet({ onClose }) {
  const { publishing } = useServices();
  const { session } = useStore(publishing.account.status);
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useTask();
  const deleting = useTask();

  function handleSignOut() {
    signingOut.run('Signed out on this device only', publishing.signOut);
  }

  function handleDelete() {
    deleting.run('Could not delete the account', async () => {
      await publishing.deleteAccount();
      toast.success('Account deleted');
    });
  }

  return (
    <Sheet title="Account" width={680} onClose={onClose}>
      <SignInGate>
        <View style={styles.identity}>
          <Icon name="account-circle" size={32} color={PALETTE.purpleText} />
          <AppText kind="strong" numberOfLines={2} style={styles.name}>
            {session?.userDisplay}
          </AppText>
          <PillButton
            label="Delete account"
            tone="quiet"
            isBusy={deleting.isBusy}
            onPress={() => setIsConfirming(true)}
          />
          <PillButton label="Sign out" icon="logout" onPress={handleSignOut} />
        </View>
        <RuledHeading title="Your songs" />
        <OwnSongs />
      </SignInGate>
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message="Every song you published is taken down, and its link stops working. The projects and exports on this device stay."
          confirmLabel="Delete for good"
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  name: { flex: 1 },
});
