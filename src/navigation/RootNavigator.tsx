import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { getSelectedChild } from '../domain/children';
import { useIsChildView } from '../hooks/selectors';
import { useAppState } from '../hooks/useAppStore';
import { useI18n } from '../hooks/useI18n';
import { ChildEditorScreen } from '../screens/children/ChildEditorScreen';
import { ManageChildrenScreen } from '../screens/children/ManageChildrenScreen';
import { AbsenceEditorScreen } from '../screens/daysOff/AbsenceEditorScreen';
import { DaysOffScreen } from '../screens/daysOff/DaysOffScreen';
import { MissionEditorScreen } from '../screens/missions/MissionEditorScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { BloomScreen } from '../screens/progress/BloomScreen';
import { CalendarScreen } from '../screens/progress/CalendarScreen';
import { GalleryScreen } from '../screens/progress/GalleryScreen';
import { MasteredMissionScreen } from '../screens/progress/MasteredMissionScreen';
import { ReviewResultScreen } from '../screens/review/ReviewResultScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { RedemptionResultScreen } from '../screens/rewards/RedemptionResultScreen';
import { RewardEditorScreen } from '../screens/rewards/RewardEditorScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ImportConfirmationScreen } from '../screens/settings/ImportConfirmationScreen';
import { getChildColor } from '../theme/childColors';
import { HeaderGradientContext, useTheme } from '../theme/useTheme';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useReminderTap } from './useReminderTap';

const Stack = createNativeStackNavigator<RootParamList>();

// Not `presentation: 'modal'`: on iOS a native modal would cover the app's dialogs and errors.
const SHEET_OPTIONS = { animation: 'slide_from_bottom' } as const;
const CELEBRATION_OPTIONS = { animation: 'fade' } as const;

function HomeScreen() {
  return useAppState((state) => state.isFirstLaunch) ? <WelcomeScreen /> : <TabNavigator />;
}

function useChildViewGradient() {
  const color = useAppState(({ data, preferences }) =>
    preferences.isChildView
      ? getSelectedChild(data, preferences.selectedChildId)?.color
      : undefined,
  );
  return color === undefined ? null : getChildColor(color).gradient;
}

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const isChildView = useIsChildView();
  const navigation = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);
  const { t } = useI18n();
  useReminderTap(navigation, isReady);

  return (
    <HeaderGradientContext value={useChildViewGradient()}>
      <NavigationContainer
        ref={navigation}
        theme={useNavigationTheme()}
        documentTitle={{ formatter: () => t('common.appName') }}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {/* A new navigationKey drops the other mode's history, so Back cannot cross over. */}
          <Stack.Group navigationKey={isChildView ? 'child' : 'parent'}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} options={SHEET_OPTIONS} />
            <Stack.Screen
              name="ReviewResult"
              component={ReviewResultScreen}
              options={CELEBRATION_OPTIONS}
            />
            <Stack.Screen name="Bloom" component={BloomScreen} options={CELEBRATION_OPTIONS} />
            <Stack.Screen
              name="MasteredMission"
              component={MasteredMissionScreen}
              options={CELEBRATION_OPTIONS}
            />
          </Stack.Group>
          {!isChildView && (
            <>
              <Stack.Screen name="Gallery" component={GalleryScreen} />
              <Stack.Screen name="Calendar" component={CalendarScreen} />
              <Stack.Screen name="ManageChildren" component={ManageChildrenScreen} />
              <Stack.Screen name="DaysOff" component={DaysOffScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen
                name="RedemptionResult"
                component={RedemptionResultScreen}
                options={CELEBRATION_OPTIONS}
              />
              <Stack.Group screenOptions={SHEET_OPTIONS}>
                <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
                <Stack.Screen name="MissionEditor" component={MissionEditorScreen} />
                <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
                <Stack.Screen name="AbsenceEditor" component={AbsenceEditorScreen} />
                <Stack.Screen name="ImportConfirmation" component={ImportConfirmationScreen} />
              </Stack.Group>
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </HeaderGradientContext>
  );
}
