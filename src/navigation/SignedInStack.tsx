import { createStackNavigator } from '@react-navigation/stack';

import { MainTabs } from './MainTabs';
import type { SignedInParamList } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { ScanManyScreen } from '../features/bulk/screens/ScanManyScreen';
import { ActivityLogScreen } from '../features/events/screens/ActivityLogScreen';
import { EventDetailScreen } from '../features/events/screens/EventDetailScreen';
import { LogEventScreen } from '../features/events/screens/LogEventScreen';
import { ImportScreen } from '../features/import/screens/ImportScreen';
import { InventoryScreen } from '../features/inventory/screens/InventoryScreen';
import { StockTakeScreen } from '../features/inventory/screens/StockTakeScreen';
import { NetFormScreen } from '../features/nets/screens/NetFormScreen';
import { NetListScreen } from '../features/nets/screens/NetListScreen';
import { NetProfileScreen } from '../features/nets/screens/NetProfileScreen';
import { MemberDetailScreen } from '../features/people/screens/MemberDetailScreen';
import { PeopleScreen } from '../features/people/screens/PeopleScreen';
import { ReportPreviewScreen } from '../features/reports/screens/ReportPreviewScreen';
import { ReportsScreen } from '../features/reports/screens/ReportsScreen';
import { LinkTagScreen } from '../features/scan/screens/LinkTagScreen';
import { TagNetsScreen } from '../features/scan/screens/TagNetsScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { ShiftDetailScreen } from '../features/shifts/screens/ShiftDetailScreen';
import { TimeClockScreen } from '../features/shifts/screens/TimeClockScreen';
import { SiteDetailScreen } from '../features/sites/screens/SiteDetailScreen';
import { SitesScreen } from '../features/sites/screens/SitesScreen';
import { NotSentScreen } from '../features/sync/screens/NotSentScreen';
import { TaskDetailScreen } from '../features/tasks/screens/TaskDetailScreen';
import { TaskFormScreen } from '../features/tasks/screens/TaskFormScreen';
import { useSession } from '../store/hooks';

const Stack = createStackNavigator<SignedInParamList>();

export function SignedInStack() {
  const { isManager } = useSession();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="FilteredNetList" component={NetListScreen} />
      <Stack.Screen name="NetProfile" component={NetProfileScreen} />
      <Stack.Screen name="LogEvent" component={LogEventScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="ActivityLog" component={ActivityLogScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TimeClock" component={TimeClockScreen} />
      <Stack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
      <Stack.Screen name="ScanMany" component={ScanManyScreen} />
      <Stack.Screen name="Inventory" component={InventoryScreen} />
      <Stack.Screen name="StockTake" component={StockTakeScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="NotSent" component={NotSentScreen} />
      {/* A demotion closes any of these that is open. */}
      {isManager && (
        <>
          <Stack.Screen name="NetForm" component={NetFormScreen} />
          <Stack.Screen name="LinkTag" component={LinkTagScreen} />
          <Stack.Screen name="TagNets" component={TagNetsScreen} />
          <Stack.Screen name="TaskForm" component={TaskFormScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
          <Stack.Screen name="People" component={PeopleScreen} />
          <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          <Stack.Screen name="Sites" component={SitesScreen} />
          <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
