import { startTransition, useCallback, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/shared/EmptyState.js';
import PillButton from '../components/shared/PillButton.js';
import { useSafePadding } from '../components/shared/useSafePadding.js';
import { PALETTE } from '../constants/palette.js';
import { OpenProjectProvider } from '../contexts/OpenProjectContext.js';
import ProjectsScreen from './projects/ProjectsScreen.js';
import WorkspaceScreen from './workspace/WorkspaceScreen.js';

function renderFailure({ error, resetErrorBoundary }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This screen stopped working"
      message={`Your project has been kept. (${error.message})`}
    >
      <PillButton label="Back to projects" tone="main" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

/** The project list, or the workspace of the project that was opened from it. */
export default function RootScreen() {
  const [project, setProject] = useState(null);
  const { paddingTop } = useSafePadding();

  // Unmounting six tabs and cleaning up after them would otherwise be one long pause.
  const handleClose = useCallback(() => startTransition(() => setProject(null)), []);

  return (
    <View style={[styles.page, { paddingTop }]}>
      <ErrorBoundary fallbackRender={renderFailure} onReset={() => setProject(null)}>
        {project ? (
          <OpenProjectProvider key={project.id} project={project}>
            <WorkspaceScreen onClose={handleClose} />
          </OpenProjectProvider>
        ) : (
          <ProjectsScreen onOpen={setProject} />
        )}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTE.page },
});
