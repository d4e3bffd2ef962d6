import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { appendUnreadCount, CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';

const ICON_SIZE = 21;

export function createTabOptions(
  title: string,
  icon: IconName,
  badgeCount?: number,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

/** The navigator calls `tabBar` as a plain function, so the hooks need a component of their own. */
export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
        } = descriptors[route.key]?.options ?? {};
        const badgeCount = Number(tabBarBadge ?? 0);
        const focused = index === state.index;
        const color = focused ? 'accent' : 'textMuted';

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={appendUnreadCount(title, badgeCount)}
            aria-selected={focused}
            onPress={selectTab}
            style={styles.tab}
          >
            {/* On Android, a flattened view loses its radius when it gains a background. */}
            <View
              collapsable={false}
              style={[styles.iconFrame, focused && styles.focusedIconFrame]}
            >
              {tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: spacing.sm },
  iconFrame: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  focusedIconFrame: { backgroundColor: colors.accentSoft },
  badge: { position: 'absolute', top: -5, left: 29 },
  title: { fontSize: 12 },
}));
