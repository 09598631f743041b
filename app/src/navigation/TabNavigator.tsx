import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SideMenuLayout } from '../components/sideMenu/SideMenuLayout';
import { useClubSync } from '../hooks/clubs/useClubSync';
import { useInboxEvents } from '../hooks/notifications/useInboxEvents';
import { ClubsScreen } from '../screens/clubs/ClubsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  // The tabs stay mounted for the whole session.
  useInboxEvents();
  useClubSync();
  return (
    <SideMenuLayout>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Clubs" component={ClubsScreen} />
        <Tab.Screen name="Messages" component={MessagesScreen} />
      </Tab.Navigator>
    </SideMenuLayout>
  );
}
