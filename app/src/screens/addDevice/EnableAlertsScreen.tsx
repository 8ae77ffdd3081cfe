import { ALWAYS_ON_ALERT_TYPES } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLacksPushPermission } from './useOpenNewDevice';
import { ALERT_TYPE_APPEARANCES } from '../../components/alertAppearance';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useEnablePush } from '../../hooks/usePushRegistration';
import type { ScreenProps } from '../../navigation/routes';
import { usePushStatusStore } from '../../stores/pushStatusStore';

/** Explains notifications before the system asks, because iOS asks only once. */
export function EnableAlertsScreen({
  navigation,
  route,
}: ScreenProps<'EnableAlerts'>): ReactElement {
  const { t } = useTranslation();
  const enablePush = useEnablePush();
  const lacksPermission = useLacksPushPermission();
  const isDenied = usePushStatusStore(({ status }) => status === 'denied');
  const openLiveMap = (): void => navigation.replace('Device', route.params);

  useAfterSuccess(!lacksPermission, openLiveMap);

  return (
    <Screen>
      <ScreenHeader title={t('addDevice.alerts.screenTitle')} />
      <ScreenScrollView>
        {isDenied ? (
          <ScreenIntro
            illustration="notifications-off"
            tone="warning"
            title={t('common.banners.alertsOff')}
            message={t('addDevice.alerts.deniedHint')}
          />
        ) : (
          <ScreenIntro
            illustration="notifications-active"
            title={t('addDevice.alerts.title')}
            message={t('addDevice.alerts.message')}
          />
        )}
        <RowGroup>
          {ALWAYS_ON_ALERT_TYPES.map((type) => (
            <ListRow
              key={type}
              leading={<IconTile {...ALERT_TYPE_APPEARANCES[type]} />}
              title={t(`addDevice.alerts.${type}.title`)}
              details={[t(`addDevice.alerts.${type}.detail`)]}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={isDenied ? t('addDevice.alerts.openSettings') : t('addDevice.alerts.allow')}
          onPress={enablePush}
        />
        <Button variant="text" label={t('addDevice.alerts.skip')} onPress={openLiveMap} />
      </ScreenFooter>
    </Screen>
  );
}
