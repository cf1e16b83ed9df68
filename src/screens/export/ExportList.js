import orderBy from 'lodash/orderBy.js';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/shared/AppText.js';
import Notice from '../../components/shared/Notice.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import ExportEntry from './ExportEntry.js';

/** The open project's exports, newest first. */
export default function ExportList({ onPublish }) {
  const { mixdowns } = useServices();
  const projectId = useProjectValue((project) => project.id);
  const { isLoaded, error } = useStore(mixdowns.loading);
  const { byId, problemByProjectId } = useStore(mixdowns.records.store);

  if (error) {
    return (
      <Notice
        title="Could not list the exports"
        message={error.message}
        onRetry={mixdowns.retryLoad}
      />
    );
  }
  if (!isLoaded) return <ActivityIndicator color={PALETTE.teal} />;

  const listed = Object.values(byId).filter(
    (each) => each.projectId === projectId && each.isFinished
  );
  const problem = problemByProjectId[projectId];
  return (
    <View style={styles.list}>
      {orderBy(listed, 'createdAt', 'desc').map((audioExport) => (
        <ExportEntry key={audioExport.id} audioExport={audioExport} onPublish={onPublish} />
      ))}
      {problem && <Notice title="An export cannot be listed" message={problem} />}
      {listed.length === 0 && !problem && (
        <View style={styles.empty}>
          <AppText kind="strong">No exports yet</AppText>
          <AppText kind="muted">Bounce or record, then save the file or publish it.</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP.sm },
  empty: { alignItems: 'center', gap: GAP.xs, paddingVertical: GAP.md },
});
