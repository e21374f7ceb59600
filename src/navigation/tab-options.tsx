import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { i18n } from '@/i18n';

/** React Navigation's tab bar height, above the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 49;

const TAB_ICONS = {
  today: 'checkmark-circle',
  calendar: 'calendar-clear',
  totals: 'receipt',
  settings: 'settings',
} as const;

export function getTabOptions(tab: keyof typeof TAB_ICONS): BottomTabNavigationOptions {
  const title = i18n.t(`tabs.${tab}`);
  const icon = TAB_ICONS[tab];
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabelPosition: 'below-icon',
    // The bar has a fixed height. iOS enlarges a label on long press instead.
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="badge"
        color={focused ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={1}
      >
        {title}
      </AppText>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'secondaryText'}
      />
    ),
  };
}
