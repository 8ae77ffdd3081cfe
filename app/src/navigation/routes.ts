import type { PushType } from '@nearwell/shared';
import { useNavigation } from '@react-navigation/native';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- A param list must be a type alias. */

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  NewPassword: { email: string };
};

export type DeviceTabRoutes = {
  LiveMap: undefined;
  History: undefined;
  Alerts: undefined;
  Zones: undefined;
  Rules: undefined;
  Settings: undefined;
};

/** These screens get their device from `useCurrentDevice`. An editor without an id creates. */
export type DeviceRoutes = {
  Tabs: NavigatorScreenParams<DeviceTabRoutes> | undefined;
  ZoneEditor: { zoneId?: string; suggestedName?: string };
  OutOfZoneRuleEditor: { ruleId?: string };
  InactivityRuleEditor: { ruleId?: string };
  SosContactEditor: { phone?: string };
  AutoAnswer: undefined;
  AddAutoAnswerNumber: undefined;
  Caregivers: undefined;
  InviteCaregiver: undefined;
  WearerProfile: undefined;
  TimeZone: undefined;
  Unpair: undefined;
};

export type MainRoutes = {
  DeviceList: undefined;
  AddDevice: undefined;
  EnableAlerts: { deviceId: string };
  AcceptInvite: undefined;
  Account: undefined;
  EditProfile: undefined;
  RingOnSilent: undefined;
  DeleteAccount: undefined;
  Device: { deviceId: string } & Partial<NavigatorScreenParams<DeviceRoutes>>;
  /** `pushType` lets the screen name an emergency before the alert has loaded. */
  AlertDetail: { deviceId: string; alertId: string; pushType?: PushType };
};

type AllRoutes = AuthRoutes & MainRoutes & DeviceRoutes & DeviceTabRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;

/** An action for a route of an outer navigator bubbles up to it. */
export function useAppNavigation(): NativeStackNavigationProp<AllRoutes> {
  return useNavigation();
}
