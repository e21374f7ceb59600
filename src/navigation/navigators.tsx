import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TapGuard } from '@/components/ui/TapGuard';
import { AcceptDateModal } from '@/screens/AcceptDateModal';
import { CalendarTab } from '@/screens/CalendarTab';
import { ConfirmAllModal } from '@/screens/ConfirmAllModal';
import { CurrencyModal } from '@/screens/CurrencyModal';
import { DayEditorModal } from '@/screens/DayEditorModal';
import { DogEditorModal } from '@/screens/DogEditorModal';
import { DogListScreen } from '@/screens/DogListScreen';
import { ExportModal } from '@/screens/ExportModal';
import { InvoiceCheckModal } from '@/screens/InvoiceCheckModal';
import { PeriodStartDayModal } from '@/screens/PeriodStartDayModal';
import { SettingChoiceModal } from '@/screens/SettingChoiceModal';
import { SettingsTab } from '@/screens/SettingsTab';
import { TodayTab } from '@/screens/TodayTab';
import { TotalsTab } from '@/screens/TotalsTab';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';
import { getTabOptions } from './tab-options';

const SettingsStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { SettingsHome: SettingsTab, DogList: DogListScreen },
});

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Today: { screen: TodayTab, options: getTabOptions('today') },
    Calendar: { screen: CalendarTab, options: getTabOptions('calendar') },
    Totals: { screen: TotalsTab, options: getTabOptions('totals') },
    Settings: { screen: SettingsStack, options: getTabOptions('settings') },
  },
});

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Tabs },
  groups: {
    Modals: {
      // Each modal draws its own scrim and sheet, which are the same on both platforms.
      screenOptions: {
        presentation: 'transparentModal',
        animation: 'fade',
        animationDuration: ANIMATION_DURATION_MS,
      },
      screenLayout: ({ children }) => (
        <>
          {children}
          <TapGuard />
        </>
      ),
      screens: {
        AcceptDate: AcceptDateModal,
        ConfirmAll: ConfirmAllModal,
        DayEditor: DayEditorModal,
        DogEditor: DogEditorModal,
        Export: ExportModal,
        InvoiceCheck: InvoiceCheckModal,
        PeriodStartDay: PeriodStartDayModal,
        Currency: CurrencyModal,
        SettingChoice: SettingChoiceModal,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
  interface RootNavigator extends RootStackType {}
}

export const Navigation = createStaticNavigation(RootStack);
