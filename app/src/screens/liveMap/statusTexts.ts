import { formatPosition } from '@nearwell/shared';
import type { Device } from '@nearwell/shared';
import { t } from 'i18next';

import { hasLivePosition, isBatteryLow } from '../../domain/deviceStatus';
import { formatShortDateTime } from '../../localization/formatTime';
import { getLocale } from '../../localization/i18n';

export interface StatusInput {
  device: Device;
  nowMs: number;
  /** False for cached data, which must never read as an all-clear. */
  isUpToDate: boolean;
  hasEmergency: boolean;
}

interface Headline {
  title: string;
  subtitle: string;
}

export function getHeadline(input: StatusInput): Headline {
  const { device, nowMs } = input;
  const name = device.wearerName;
  if (!device.positionDescription)
    return { title: t('devices.waitingForPosition'), subtitle: name };

  const position = formatPosition(device.positionDescription, getLocale());
  if (!hasLivePosition(device, nowMs)) {
    return {
      title: t('liveMap.lastKnownPosition'),
      subtitle: t('liveMap.was', { name, position }),
    };
  }

  const sinceText =
    device.inZoneSince &&
    t('liveMap.since', { time: formatShortDateTime(device.inZoneSince, nowMs) });
  return {
    title: t('liveMap.is', { name, position }),
    subtitle: [sinceText, getAlertCountText(input)].filter(Boolean).join(' · '),
  };
}

/** Returns why there is no live position and what that means for alerts. */
export function getExplanation({ device, nowMs, isUpToDate }: StatusInput): string | undefined {
  if (!device.lastSeenAt) return t('liveMap.explanations.neverConnected');
  if (!device.online) {
    return isBatteryLow(device.batteryPct)
      ? t('liveMap.explanations.offlineLowBattery')
      : t('liveMap.explanations.offline');
  }
  // The remaining texts say that the device is on, which only a current answer can support.
  if (!isUpToDate || hasLivePosition(device, nowMs)) return undefined;
  return device.lastFix ? t('liveMap.explanations.staleFix') : t('liveMap.explanations.noFix');
}

function getAlertCountText({ device, isUpToDate, hasEmergency }: StatusInput): string | undefined {
  if (device.openAlertCount > 0) return t('common.openAlerts', { count: device.openAlertCount });
  return isUpToDate && !hasEmergency ? t('liveMap.noOpenAlerts') : undefined;
}
