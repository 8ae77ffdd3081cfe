import { t } from 'i18next';
import type { ReactElement } from 'react';

import type { RuleStatus } from './ruleStatus';
import { Chip, ChipRow } from '../../components/Chip';
import type { ChipProps } from '../../components/Chip';
import { formatShortDateTime } from '../../localization/formatTime';

const APPEARANCES: Record<RuleStatus['kind'], Pick<ChipProps, 'icon' | 'tone'>> = {
  noZones: { icon: 'wrong-location', tone: 'warning' },
  off: { icon: 'notifications-off', tone: 'neutral' },
  paused: { icon: 'pause', tone: 'warning' },
  alerted: { icon: 'notifications-active', tone: 'danger' },
  away: { icon: 'directions-walk', tone: 'accent' },
  atZone: { icon: 'check', tone: 'primary' },
  positionUnknown: { icon: 'help-outline', tone: 'neutral' },
};

interface RuleStatusChipProps {
  status: RuleStatus;
  nowMs: number;
}

export function RuleStatusChip({ status, nowMs }: RuleStatusChipProps): ReactElement {
  return (
    <ChipRow>
      <Chip {...APPEARANCES[status.kind]} text={formatRuleStatus(status, nowMs)} />
    </ChipRow>
  );
}

export function formatRuleStatus(status: RuleStatus, nowMs: number): string {
  switch (status.kind) {
    case 'alerted':
    case 'away':
      return t(`rules.statuses.${status.kind}`, { time: formatShortDateTime(status.at, nowMs) });
    case 'atZone':
      return t('rules.statuses.atZone', { zoneName: status.zoneName });
    default:
      return t(`rules.statuses.${status.kind}`);
  }
}
