import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { DateRange } from '../domain/calendarDates';
import type { NetFilter } from '../domain/netFilter';
import type { LoggedEventType } from '../domain/transitions';

export type SignedOutParamList = {
  SignIn: undefined;
  CreateAccount: { email?: string } | undefined;
  AcceptInvitation: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  OrganisationSetup: undefined;
};

export type TabParamList = {
  Home: undefined;
  NetList: { filter: NetFilter } | undefined;
  Scan: undefined;
  TaskList: undefined;
  More: undefined;
};

export type SignedInParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The Net list, pushed over the screen that chose its filter, so that Back returns there. */
  FilteredNetList: { filter: NetFilter };
  NetProfile: { netId: string };
  /** Edits `netId`, or creates a net and links `tagUid` to it. */
  NetForm: { netId?: string; tagUid?: string } | undefined;
  LinkTag: { netId: string };
  LogEvent: { netId: string; type?: LoggedEventType };
  EventDetail: { netId: string; eventId: string };
  ActivityLog: { isNotAppliedOnly?: boolean } | undefined;
  TaskForm: { netId?: string } | undefined;
  TaskDetail: { taskId: string };
  TimeClock: undefined;
  ShiftDetail: { shiftId: string };
  /** `isFromList` is true when the selection was made in the Net list, so no read starts by itself. */
  ScanMany: { isFromList?: boolean } | undefined;
  TagNets: undefined;
  Inventory: undefined;
  StockTake: { locationId?: string } | undefined;
  Import: undefined;
  Reports: undefined;
  ReportPreview: { siteId: string; range: DateRange };
  People: undefined;
  MemberDetail: { memberId: string };
  Sites: undefined;
  SiteDetail: { siteId: string };
  Settings: undefined;
  NotSent: undefined;
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = StackScreenProps<
  SignedOutParamList,
  Name
>;

export type ScreenProps<Name extends keyof SignedInParamList> = StackScreenProps<
  SignedInParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

/** For components inside a signed-in screen. Open a tab with `popTo('Tabs', { screen })`. */
export function useAppNavigation() {
  return useNavigation<StackNavigationProp<SignedInParamList>>();
}
