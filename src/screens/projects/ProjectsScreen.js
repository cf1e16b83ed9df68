import orderBy from 'lodash/orderBy.js';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import ProjectsHeader from '../../components/projects/ProjectsHeader.js';
import EmptyState from '../../components/shared/EmptyState.js';
import PillButton from '../../components/shared/PillButton.js';
import ProblemBanner from '../../components/shared/ProblemBanner.js';
import RoundButton from '../../components/shared/RoundButton.js';
import { useSafePadding } from '../../components/shared/useSafePadding.js';
import { useIsCompact, useIsNarrow } from '../../components/shared/windowShape.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import SoundCheckButton from '../soundCheck/SoundCheckButton.js';
import { useLastingProblem } from '../useLastingProblem.js';
import NewProjectSheet from './NewProjectSheet.js';
import ProjectList from './ProjectList.js';

export default function ProjectsScreen({ onOpen }) {
  const { projects } = useServices();
  const { summariesById, error } = useStore(projects.list);
  const [isChoosingNew, setIsChoosingNew] = useState(false);
  const stopChoosingNew = useCallback(() => setIsChoosingNew(false), []);
  const problem = useLastingProblem();
  const isNarrow = useIsNarrow();
  const margin = useIsCompact() ? 12 : GAP.xl;
  const { paddingLeft, paddingRight } = useSafePadding(margin);
  const summaries = orderBy(summariesById, ({ updatedAt = '' }) => updatedAt, 'desc');

  const newProps = { icon: 'plus', tone: 'selected', onPress: () => setIsChoosingNew(true) };
  const newButton = <PillButton label="New project" {...newProps} />;
  const headerButton = isNarrow ? <RoundButton name="New project" {...newProps} /> : newButton;

  function renderContent() {
    if (error) {
      return (
        <EmptyState
          icon="database-alert"
          title="Projects could not be read"
          message={error.message}
        >
          <PillButton label="Retry" tone="main" onPress={projects.loadList} />
        </EmptyState>
      );
    }
    if (!summariesById) return <ActivityIndicator color={PALETTE.teal} style={styles.fill} />;
    if (summaries.length > 0) return <ProjectList summaries={summaries} onOpen={onOpen} />;
    return (
      <EmptyState
        icon="sine-wave"
        title="No projects yet"
        message="Patch a sound, capture it as a drum and build a beat. Everything saves by itself."
      >
        {newButton}
      </EmptyState>
    );
  }

  return (
    <View style={[styles.fill, { paddingLeft, paddingRight, paddingTop: margin }]}>
      <ProjectsHeader>
        <SoundCheckButton />
        {summaries.length > 0 && headerButton}
      </ProjectsHeader>
      {problem && <ProblemBanner {...problem} style={styles.problem} />}
      {renderContent()}
      {isChoosingNew && <NewProjectSheet onCreated={onOpen} onClose={stopChoosingNew} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  problem: { marginTop: 12 },
});
