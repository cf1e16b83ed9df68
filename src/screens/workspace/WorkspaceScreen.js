import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useServices } from '../../contexts/ServicesContext.js';
import TopBar from './TopBar.js';
import WorkspaceTabs from './WorkspaceTabs.js';

const NARROWEST_LAYOUT = 640;

/** The open project: the top bar over the tabs. */
export default function WorkspaceScreen({ onClose }) {
  const { backButton } = useServices();
  const { width } = useWindowDimensions();

  useEffect(() => {
    const subscription = backButton.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [backButton, onClose]);

  const workspace = (
    <View style={styles.workspace}>
      <TopBar onClose={onClose} />
      <WorkspaceTabs />
    </View>
  );

  if (width >= NARROWEST_LAYOUT) return workspace;
  // A system may force a narrow window. The controls keep their size, and the studio slides.
  return (
    <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.sliding}>
      {workspace}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  sliding: { width: NARROWEST_LAYOUT },
});
