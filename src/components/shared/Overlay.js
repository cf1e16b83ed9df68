import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ToastLayer from './ToastLayer.js';

const ORIENTATIONS = ['landscape', 'portrait'];

/** Covers the whole window while it is mounted. Android's Back button calls `onClose`. */
export default function Overlay({ onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {children}
        <ToastLayer />
      </GestureHandlerRootView>
    </Modal>
  );
}
