import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import Deferred, { IsHiddenContext } from '../../components/shared/Deferred.js';
import { useSafePadding } from '../../components/shared/useSafePadding.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import TabBar from '../../components/workspace/TabBar.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { ProjectWhileShown } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import SoundCheckButton from '../soundCheck/SoundCheckButton.js';
import { useLastingProblem } from '../useLastingProblem.js';
import { TABS } from './tabs.js';

const Tabs = createBottomTabNavigator();

function BottomBar({ state, navigation }) {
  const problem = useLastingProblem();
  return (
    <TabBar
      tabs={TABS}
      currentName={state.routeNames[state.index]}
      problem={problem}
      onSelect={navigation.navigate}
    >
      <SoundCheckButton tone="quiet" />
    </TabBar>
  );
}

const renderTabBar = (props) => <BottomBar {...props} />;

function Tab({ children }) {
  return (
    <IsHiddenContext value={!useIsFocused()}>
      <ProjectWhileShown>
        <Deferred>{children}</Deferred>
      </ProjectWhileShown>
    </IsHiddenContext>
  );
}

const renderTab = ({ children }) => <Tab>{children}</Tab>;

export default function WorkspaceTabs() {
  const { sound } = useServices();
  const margin = useIsCompact() ? GAP.xs : GAP.sm;
  const { paddingLeft, paddingRight } = useSafePadding(margin);
  const sceneStyle = {
    paddingLeft,
    paddingRight,
    paddingVertical: margin,
    backgroundColor: PALETTE.page,
  };

  return (
    <NavigationContainer theme={DarkTheme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        backBehavior="none"
        tabBar={renderTabBar}
        screenLayout={renderTab}
        screenOptions={{ headerShown: false, sceneStyle }}
        // A finger on a tab that has been hidden may never report that it lifted.
        screenListeners={{ blur: () => sound.releaseAll() }}
      >
        {TABS.map(({ name, Screen }) => (
          <Tabs.Screen key={name} name={name} component={Screen} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
