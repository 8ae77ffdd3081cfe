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
  const announcedAlarmKeys = useRef(new Set<string>());
  // A list restored from the cache is being reloaded or has failed to, and may be long outdated.
  const emergencies = isSuccess && !isFetching ? data : undefined;

  useEffect(() => {
    if (!emergencies) return;
    for (const emergency of listWaitingEmergencies(emergencies, presentedAlarmKeys.current)) {
      const alarmKey = getAlarmKey(emergency);
      if (!announcedAlarmKeys.current.has(alarmKey)) announceEmergency(emergency);
      announcedAlarmKeys.current.add(alarmKey);
    }

    const presentNext = (): void => presentNextEmergency(emergencies, presentedAlarmKeys.current);
    presentNext();
    // An emergency that waits behind another is presented when that one's screen closes.
    return navigationRef.addListener('state', presentNext);
  }, [emergencies]);
}

/** Returns the emergencies that are due to open, but wait behind the one on screen. */
function listWaitingEmergencies(emergencies: Alert[], presentedAlarmKeys: Set<string>): Alert[] {
  const visibleEmergency = findVisibleEmergency(emergencies);
  if (!visibleEmergency) return [];
  return emergencies.filter(
    (alert) => alert !== visibleEmergency && !presentedAlarmKeys.has(getAlarmKey(alert)),
  );
}

function presentNextEmergency(emergencies: Alert[], presentedAlarmKeys: Set<string>): void {
  // A second emergency never covers the first, whose screen lists it instead.
  const visibleEmergency = findVisibleEmergency(emergencies);
  const candidates = visibleEmergency ? [visibleEmergency] : emergencies;
  const emergency = candidates.findLast((alert) => !presentedAlarmKeys.has(getAlarmKey(alert)));
  if (!emergency) return;

  presentedAlarmKeys.add(getAlarmKey(emergency));
  openAlert({ deviceId: emergency.deviceId, alertId: emergency.id });
  announceEmergency(emergency);
}

function findVisibleEmergency(emergencies: Alert[]): Alert | undefined {
  return emergencies.find(({ id }) => id === getVisibleAlertId());
}

function announceEmergency(emergency: Alert): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(getEmergencyHeadline(emergency));
}

function getAlarmKey({ id, events }: Alert): string {
  const alarmCount = events.filter(({ type }) => ALARMING_EVENT_TYPES.includes(type)).length;
  return `${id}:${alarmCount}`;
}
