import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import { AdminScreen } from '../features/clubs/AdminScreen';
import { CompetitionsScreen } from '../features/competitions/CompetitionsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LiveChanges } from '../features/live/LiveChanges';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { AdminTabIcon } from './AdminTabIcon';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { useHasAdminTools } from './useStage';

export const Tabs = createBottomTabNavigator({
  layout: ({ children }) => <LiveChanges>{children}</LiveChanges>,
  tabBar: (props) => <TabBar {...props} />,
  screenLayout,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, options: { tabBarIcon: ({ color }) => <House color={color} /> } },
    Competitions: {
      screen: CompetitionsScreen,
      options: { tabBarIcon: ({ color }) => <Trophy color={color} /> },
    },
    Profile: {
      screen: ProfileScreen,
      options: { tabBarIcon: ({ color }) => <UserRound color={color} /> },
    },
    Admin: {
      if: useHasAdminTools,
      screen: AdminScreen,
      options: { tabBarIcon: ({ color }) => <AdminTabIcon color={color} /> },
    },
  },
});
