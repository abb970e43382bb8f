import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  FIXED_BAR_MAX_FONT_SCALE,
  layout,
  radii,
  spacing,
  useAnimatedTarget,
  useColor,
} from '../../theme';
import {
  AppText,
  BottomBar,
  EdgeFade,
  Icon,
  PressableScale,
  TAB_ROLE,
  TranslucentPanel,
} from '../ui';
import { useFloatingBarOffsets } from './useFloatingBarOffsets';

const ICONS_BY_ROUTE_NAME = {
  Home: 'home',
  Bookmarks: 'bookmark',
  Stats: 'chart',
  Settings: 'settings',
};

function Tab({ routeName, isSelected, onPress }) {
  const color = useColor(isSelected ? 'accentStrong' : 'textSecondary');
  const indicatorScale = useAnimatedTarget(isSelected ? 1 : 0);
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ scale: indicatorScale.get() }] }));

  return (
    <PressableScale
      role={TAB_ROLE}
      aria-label={routeName}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
      testID={`tab-${routeName.toLowerCase()}`}
    >
      <Icon name={ICONS_BY_ROUTE_NAME[routeName]} color={color} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {routeName}
      </AppText>
      <Animated.View style={[styles.indicator, { backgroundColor: color }, indicatorStyle]} />
    </PressableScale>
  );
}

/** Pass as `tabBar={props => <FloatingTabBar {...props} />}`. `children` render above the fade. */
export function FloatingTabBar({ state, navigation, children }) {
  const { tabBarBottom, tabBarTop } = useFloatingBarOffsets();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <>
      <EdgeFade edge="bottom" height={tabBarTop + spacing.sm} />
      {children}
      <BottomBar bottom={tabBarBottom} testID="tab-bar">
        <TranslucentPanel role="tablist" style={styles.tabBar}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              routeName={route.name}
              isSelected={index === state.index}
              onPress={() => selectTab(route, index === state.index)}
            />
          ))}
        </TranslucentPanel>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    height: layout.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: spacing.xs },
  label: { fontSize: 10, lineHeight: 13, letterSpacing: 0.6 },
  indicator: { width: 4, height: 4, borderRadius: radii.full },
});
