import type { Alert } from '@nearwell/shared';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { getAlertAppearance } from './alertAppearance';
import { Chip } from './Chip';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { getAlertPositionText, getAlertSummary } from '../localization/alertTexts';
import { formatTime } from '../localization/formatTime';
import { openAlert } from '../navigation/navigationRef';
import { isUnresolved } from '../queries/alerts';

interface AlertRowProps {
  alert: Alert;
  /** The signed-in account, whose acknowledgements read "by you". */
  accountId: string | undefined;
}

export function AlertRow({ alert, accountId }: AlertRowProps): ReactElement {
  const { icon, tone } = getAlertAppearance(alert);
  const title = getAlertSummary(alert);
  const timeAndPosition = `${formatTime(alert.occurredAt)} · ${getAlertPositionText(alert)}`;
  const stateText = getStateText(alert, accountId);
  const hasStateChip = isUnresolved(alert);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      details={hasStateChip ? [timeAndPosition] : [timeAndPosition, stateText]}
      trailing={hasStateChip ? <Chip tone={tone} text={stateText} /> : undefined}
      label={[title, timeAndPosition, stateText].join(', ')}
      onPress={() => openAlert({ deviceId: alert.deviceId, alertId: alert.id })}
    />
  );
}

function getStateText({ state, ackBy, ackByName }: Alert, accountId: string | undefined): string {
  if (ackBy === accountId) return t('alerts.states.acknowledgedByYou');
  if (ackByName) return t('alerts.states.acknowledgedBy', { name: ackByName });
  return t(`alerts.states.${state}`);
}
