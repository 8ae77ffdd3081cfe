import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { MainRoutes } from './routes';

/** Lets pushes and polls, which belong to no screen, navigate. */
export const navigationRef = createNavigationContainerRef<MainRoutes>();

/** Returns the id of the alert whose detail screen is on top, if there is one. */
export function getVisibleAlertId(): string | undefined {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'AlertDetail' ? route.params.alertId : undefined;
}

/** Opens Alert detail over the current screen, which keeps its state. */
export function openAlert(params: MainRoutes['AlertDetail']): void {
  if (getVisibleAlertId() === params.alertId) return;
  Keyboard.dismiss();
  const isPreviousRoute = getPreviousRoute()?.params?.alertId === params.alertId;
  // Switching between two emergencies would otherwise grow the stack without limit.
  const canPop = isPreviousRoute && getVisibleAlertId() !== undefined;
  navigationRef.dispatch(canPop ? StackActions.pop() : StackActions.push('AlertDetail', params));
}

/** Swaps Alert detail for the Live map. A reminder reopens the alert, so keeping it would stack copies. */
export function replaceWithLiveMap(deviceId: string): void {
  const route = getPreviousRoute();
  const isPreviousRoute = route?.name === 'Device' && route.params?.deviceId === deviceId;
  const params = { deviceId, screen: 'Tabs', params: { screen: 'LiveMap' } };
  navigationRef.dispatch(
    isPreviousRoute ? StackActions.popTo('Device', params) : StackActions.replace('Device', params),
  );
}

function getPreviousRoute():
  { name: string; params?: { deviceId?: string; alertId?: string } } | undefined {
  return navigationRef.getRootState()?.routes.at(-2);
}
