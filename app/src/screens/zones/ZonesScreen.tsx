import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ZoneList } from './ZoneList';
import { Button } from '../../components/Button';
import { DeviceHeader } from '../../components/DeviceHeader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useZones } from '../../queries/zones';

export function ZonesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const zonesQuery = useZones(useCurrentDevice().id);

  return (
    <Screen>
      <DeviceHeader title={t('zones.title')} />
      <StatusBanners dataUpdatedAt={zonesQuery.dataUpdatedAt} />
      {zonesQuery.data ? (
        <>
          <ZoneList zones={zonesQuery.data} onRefresh={zonesQuery.refetch} />
          <ScreenFooter>
            <Button
              variant={zonesQuery.data.length === 0 ? 'primary' : 'tonal'}
              icon="add"
              label={t('zones.add')}
              onPress={() => navigation.navigate('ZoneEditor', {})}
            />
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback query={zonesQuery} />
      )}
    </Screen>
  );
}
