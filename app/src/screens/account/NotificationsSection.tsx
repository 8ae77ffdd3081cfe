import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DoNotDisturbRow } from './DoNotDisturbRow';
import { NotificationTestRow } from './NotificationTestRow';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useEnablePush } from '../../hooks/usePushRegistration';
import { useAppNavigation } from '../../navigation/routes';
import { useNeedsDoNotDisturbOverride } from '../../queries/notificationSettings';
import { usePushStatusStore } from '../../stores/pushStatusStore';
import type { PushStatus } from '../../stores/pushStatusStore';
import { spacing } from '../../styles/layout';

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status } = usePushStatusStore();
  const needsDoNotDisturbOverride = useNeedsDoNotDisturbOverride();

  return (
    <Section title={t('account.notifications.title')}>
      <RowGroup>
        <PushStatusRow status={status} />
        {status === 'on' && needsDoNotDisturbOverride && <DoNotDisturbRow />}
        {status === 'on' && <NotificationTestRow />}
        <ListRow
          leading={<IconTile icon="ring-volume" tone="accent" />}
          title={t('account.ringOnSilent.title')}
          details={[t('account.ringOnSilent.summary')]}
          onPress={() => navigation.navigate('RingOnSilent')}
        />
      </RowGroup>
    </Section>
  );
}

function PushStatusRow({ status }: { status: PushStatus }): ReactElement {
  const { t } = useTranslation();
  const enablePush = useEnablePush();

  if (status === 'on' || status === 'unknown') {
    return (
      <ListRow
        leading={
          <IconTile icon="notifications-active" tone={status === 'on' ? 'primary' : 'neutral'} />
        }
        title={t(`account.notifications.${status}`)}
        details={[t(`account.notifications.${status}Hint`)]}
      />
    );
  }

  const canEnable = status !== 'unavailable';
  return (
    <>
      <ListRow
        leading={<IconTile icon="notifications-off" tone="warning" />}
        title={t(status === 'silent' ? 'common.banners.alertsSilent' : 'common.banners.alertsOff')}
        details={[
          canEnable ? t('account.notifications.offHint') : t('common.banners.alertsUnavailable'),
        ]}
      />
      {canEnable && (
        <Button
          label={t('common.banners.turnOn')}
          onPress={enablePush}
          style={styles.enableButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  enableButton: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
