import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import SlidingWhenNarrow from '../../components/shared/SlidingWhenNarrow.js';
import { useServices } from '../../contexts/ServicesContext.js';
import TopBar from './TopBar.js';
import WorkspaceTabs from './WorkspaceTabs.js';

/** The open project: the top bar over the tabs. */
export default function WorkspaceScreen({ onClose }) {
  const { backButton } = useServices();

  useEffect(() => {
    const subscription = backButton.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [backButton, onClose]);

  return (
    <SlidingWhenNarrow>
      <View style={styles.workspace}>
        <TopBar onClose={onClose} />
        <WorkspaceTabs />
      </View>
    </SlidingWhenNarrow>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
});
