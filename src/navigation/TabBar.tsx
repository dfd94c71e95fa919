import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useI18n } from '../hooks/useI18n';
import { radius, shadows, sizes } from '../theme/spacing';
import { createThemedStyles, useScreenSize, useTheme } from '../theme/useTheme';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Today: 'sunny',
  Missions: 'list',
  Progress: 'stats-chart',
  Rewards: 'gift',
  Settings: 'settings',
  ChildGallery: 'flower',
} satisfies Record<keyof TabParamList, IconName>;

const IS_IOS = Platform.OS === 'ios';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { isNarrow } = useScreenSize();
  const { t } = useI18n();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {IS_IOS && (
        <BlurView intensity={90} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              // iOS has no accessibility trait for the tab role.
              role={IS_IOS ? 'button' : 'tab'}
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isNarrow && styles.evenTab]}
            >
              <View style={[styles.iconTile, isSelected && styles.selectedIconTile]}>
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  color={color}
                />
              </View>
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: IS_IOS ? colors.transparent : colors.card,
    boxShadow: shadows.tabBar,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: sizes.tabBar,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  // Tabs grow from their label's width, because five equal columns cut the French labels.
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  evenTab: { minWidth: 66 },
  iconTile: {
    width: sizes.touchTarget,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small + 2,
  },
  selectedIconTile: { backgroundColor: colors.primaryTint },
}));
