import type { Alert, AlertEvent } from '@nearwell/shared';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getEmergencyHeadline } from '../localization/alertTexts';
import { getVisibleAlertId, navigationRef, openAlert } from '../navigation/navigationRef';
import { useEmergencyPoll } from '../queries/alerts';

/** The timeline events that bring a closed emergency screen back. */
const ALARMING_EVENT_TYPES: AlertEvent['type'][] = ['opened', 'repeated', 'reminded'];

/** Opens each emergency full-screen: when first seen, and after each further press or reminder. */
export function useEmergencyPresenter(): void {
  const { data, isSuccess, isFetching } = useEmergencyPoll();
  const presentedAlarmKeys = useRef(new Set<string>());
  // A list restored from the cache is being reloaded or has failed to, and may be long outdated.
  const emergencies = isSuccess && !isFetching ? data : undefined;

  useEffect(() => {
    if (!emergencies) return;
    const presentNext = (): void => presentNextEmergency(emergencies, presentedAlarmKeys.current);
    presentNext();
    // An emergency that waits behind another is presented when that one's screen closes.
    return navigationRef.addListener('state', presentNext);
  }, [emergencies]);
}

function presentNextEmergency(emergencies: Alert[], presentedAlarmKeys: Set<string>): void {
  // A second emergency never covers the first, whose screen lists it instead.
  const visibleEmergency = emergencies.find(({ id }) => id === getVisibleAlertId());
  const candidates = visibleEmergency ? [visibleEmergency] : emergencies;
  const emergency = candidates.findLast((alert) => !presentedAlarmKeys.has(getAlarmKey(alert)));
  if (!emergency) return;

  presentedAlarmKeys.add(getAlarmKey(emergency));
  openAlert({ deviceId: emergency.deviceId, alertId: emergency.id });
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(getEmergencyHeadline(emergency));
}

function getAlarmKey({ id, events }: Alert): string {
  const alarmCount = events.filter(({ type }) => ALARMING_EVENT_TYPES.includes(type)).length;
  return `${id}:${alarmCount}`;
}
