import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { NetListScreen } from '../features/nets/screens/NetListScreen';
import { ScanScreen } from '../features/scan/screens/ScanScreen';
import { MoreScreen } from '../features/settings/screens/MoreScreen';
import { TaskListScreen } from '../features/tasks/screens/TaskListScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="NetList" component={NetListScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="TaskList" component={TaskListScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
