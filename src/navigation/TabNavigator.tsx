import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TabBarHeightContext } from '../components/common/ScreenFrame';
import { useIsChildView } from '../hooks/selectors';
import { TabVisibilityContext } from '../hooks/useAppStore';
import { MissionsScreen } from '../screens/missions/MissionsScreen';
import { GalleryScreen } from '../screens/progress/GalleryScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ChildTodayScreen } from '../screens/today/ChildTodayScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { sizes } from '../theme/spacing';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function TabLayout({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  // Not useIsFocused: the selected tab must stay current while a swipe back reveals it.
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return (
    <TabVisibilityContext value={isSelected}>
      <TabBarHeightContext value={sizes.tabBar}>{children}</TabBarHeightContext>
    </TabVisibilityContext>
  );
}

export function TabNavigator() {
  const isChildView = useIsChildView();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabLayout routeKey={route.key}>{children}</TabLayout>}
    >
      {isChildView ? (
        <>
          <Tab.Screen name="Today" component={ChildTodayScreen} />
          <Tab.Screen name="Progress" component={ProgressScreen} />
          <Tab.Screen name="ChildGallery" component={GalleryScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Today" component={TodayScreen} />
          <Tab.Screen name="Missions" component={MissionsScreen} />
          <Tab.Screen name="Progress" component={ProgressScreen} />
          <Tab.Screen name="Rewards" component={RewardsScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </>
      )}
    </Tab.Navigator>
  );
}
