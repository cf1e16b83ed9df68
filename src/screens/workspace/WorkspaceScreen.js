import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Deferred from '../../components/shared/Deferred.js';
import SlidingWhenCramped from '../../components/shared/SlidingWhenCramped.js';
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
    <SlidingWhenCramped>
      <View style={styles.workspace}>
        <TopBar onClose={onClose} />
        <Deferred>
          <WorkspaceTabs />
        </Deferred>
      </View>
    </SlidingWhenCramped>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
});
