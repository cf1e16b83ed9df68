import { createContext, use, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ToastLayer from './ToastLayer.js';

const ORIENTATIONS = ['landscape', 'portrait'];

// iOS never shows an overlay that it is handed while the one below is still appearing.
const IsGroundShownContext = createContext(true);

/**
 * Covers the whole window while it is mounted. Android's Back button calls `onClose`. Never close
 * one along with another on top of it: iOS would leave the lower one on the screen.
 */
export default function Overlay({ onClose, children }) {
  const isGroundShown = use(IsGroundShownContext);
  const [isShown, setIsShown] = useState(false);
  if (!isGroundShown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <IsGroundShownContext value={isShown}>{children}</IsGroundShownContext>
        <ToastLayer />
      </GestureHandlerRootView>
    </Modal>
  );
}
