import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useServerNow } from '../../hooks/useNow';
import { formatShortDateTime } from '../../localization/formatTime';

/** Says whether the pendant has applied its current numbers and position interval. */
export function ConfigStatusNotice(): ReactElement {
  const { t } = useTranslation();
  const { firmwareAckAt } = useCurrentDevice();
  const nowMs = useServerNow();

  if (!firmwareAckAt) {
    return (
      <Notice
        icon="hourglass-top"
        tone="warning"
        title={t('settings.waiting')}
        message={t('settings.waitingHint')}
      />
    );
  }
  const time = formatShortDateTime(firmwareAckAt, nowMs);
  const title = dayjs(firmwareAckAt).isSame(nowMs, 'day')
    ? t('settings.confirmedToday', { time })
    : t('settings.confirmedEarlier', { time });
  return <Notice icon="check-circle" tone="primary" title={title} />;
}
