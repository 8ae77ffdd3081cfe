import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useNotificationTest } from './useNotificationTest';
import type { NotificationTestStatus } from './useNotificationTest';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../localization/errorTexts';
import type { Tone } from '../../styles/colors';
import { useColors } from '../../styles/useColors';

const APPEARANCES: Record<NotificationTestStatus, { icon: IconName; tone: Tone }> = {
  idle: { icon: 'send-to-mobile', tone: 'primary' },
  failed: { icon: 'error', tone: 'danger' },
  sent: { icon: 'send-to-mobile', tone: 'primary' },
  received: { icon: 'check', tone: 'primarySolid' },
  notReceived: { icon: 'warning', tone: 'warning' },
};

export function NotificationTestRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, error, startTest } = useNotificationTest();
  const title = t(`account.test.${status}.title`);
  useAnnouncement(status === 'idle' ? undefined : title);

  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[status]} />}
      title={title}
      details={[
        status === 'failed'
          ? getErrorText(error, t('errors.checkConnection'))
          : t(`account.test.${status}.hint`),
      ]}
      trailing={
        status === 'sent' ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={status === 'idle' ? 'chevron-right' : 'refresh'} color="textSecondary" />
        )
      }
      onPress={startTest}
    />
  );
}
