import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText, MAX_TILE_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

const tabs = [
  { name: 'Explore', icon: 'compass' },
  { name: 'Plans', icon: 'map' },
  { name: 'Community', icon: 'people' },
  { name: 'Passport', icon: 'ribbon' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('common');
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? colors.text : colors.textMuted;
        return (
          <ScalePressable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <AppText
              variant="tag"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primary },
});
