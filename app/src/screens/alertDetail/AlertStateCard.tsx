import { MINUTE_MS } from '@nearwell/shared';
import type { Alert } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertAppearance } from '../../components/alertAppearance';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDial } from '../../hooks/useDial';
import { useServerNow } from '../../hooks/useNow';
import { getAlertSentence } from '../../localization/alertTexts';
import { formatDayAndTime, formatElapsed } from '../../localization/formatTime';
import { useAccount } from '../../queries/account';
import { useColors } from '../../styles/useColors';

/** Says who is on the alert, or that nobody is. */
export function AlertStateCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const time = formatDayAndTime(alert.occurredAt, useServerNow());
  if (alert.ackAt !== null) return <AcknowledgementCard alert={alert} ackAt={alert.ackAt} />;

  const isCancelled = alert.state === 'cancelled';
  return (
    <Card>
      <ListRow
        leading={<IconTile {...getAlertAppearance(alert)} />}
        title={isCancelled ? t('alerts.states.cancelled') : getAlertSentence(alert)}
        details={[
          t(isCancelled ? 'alertDetail.cancelledFall' : 'alertDetail.unacknowledged', { time }),
        ]}
      />
    </Card>
  );
}

function AcknowledgementCard({ alert, ackAt }: { alert: Alert; ackAt: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dial = useDial();
  const { ackByName: name, ackByPhone: phone } = alert;
  const isOwn = useAccount().data?.id === alert.ackBy;

  const othersTitle = name
    ? t('alertDetail.acknowledgedBy', { name })
    : t('alerts.states.acknowledged');
  const title = isOwn ? t('alertDetail.acknowledgedByYou') : othersTitle;
  useAnnouncement(title);

  const time = formatDayAndTime(ackAt, useServerNow());
  const delayMs = Date.parse(ackAt) - Date.parse(alert.createdAt);
  const detail =
    delayMs < MINUTE_MS
      ? time
      : t('alertDetail.acknowledgedAfter', { time, elapsed: formatElapsed(delayMs) });

  return (
    <Card style={{ backgroundColor: colors.primaryContainer }}>
      <ListRow
        leading={name ? <Avatar name={name} /> : <IconTile icon="check" tone="primarySolid" />}
        title={title}
        titleColor="primary"
        details={[detail]}
        trailing={
          !isOwn &&
          name !== null &&
          phone !== null && (
            <IconButton
              icon="call"
              color="primary"
              label={t('alertDetail.callCaregiver', { name })}
              onPress={() => dial(phone)}
            />
          )
        }
      />
    </Card>
  );
}
