import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import TickBox from '../../components/publish/TickBox.js';
import Notice from '../../components/shared/Notice.js';
import PillButton from '../../components/shared/PillButton.js';
import { PALETTE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import SignInSheet from './SignInSheet.js';

const COPYRIGHT_PROMISE =
  'I will publish only my own music, and nothing that someone else holds the copyright to.';

/** Shows its children to someone who is signed in, and the way in to anyone else. */
export default function SignInGate({ children }) {
  const { account, isSetUp } = useServices().publishing;
  const { session, endedBecause } = useStore(account.status);
  const [hasPromised, setHasPromised] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  useEffect(() => {
    account.endIfExpired();
  }, [account]);

  function handleClose() {
    setIsAsking(false);
    account.dismissEnding();
  }

  if (!isSetUp) {
    return (
      <Notice
        icon="information"
        color={PALETTE.gold}
        title="Publishing is not set up"
        message="This build of Jackfield has no platform address. You can still save exports to Files."
      />
    );
  }
  if (session) return children;
  return (
    <>
      <TickBox label={COPYRIGHT_PROMISE} isOn={hasPromised} onChange={setHasPromised} />
      <PillButton
        label="Sign in to the audio platform"
        icon="login"
        tone="main"
        disabled={!hasPromised}
        onPress={() => setIsAsking(true)}
      />
      {(isAsking || endedBecause) && <SignInSheet reason={endedBecause} onClose={handleClose} />}
    </>
  );
}
