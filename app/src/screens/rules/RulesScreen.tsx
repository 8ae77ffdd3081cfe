import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRuleButton } from './AddRuleButton';
import { RuleList } from './RuleList';
import { DeviceHeader } from '../../components/DeviceHeader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useRules } from '../../queries/rules';
import { useZones } from '../../queries/zones';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const deviceId = useCurrentDevice().id;
  const rulesQuery = useRules(deviceId);
  const zonesQuery = useZones(deviceId);

  function reloadLists(): Promise<unknown> {
    return Promise.all([rulesQuery.refetch(), zonesQuery.refetch()]);
  }

  return (
    <Screen>
      <DeviceHeader title={t('rules.title')} />
      <StatusBanners dataUpdatedAt={rulesQuery.dataUpdatedAt} />
      {rulesQuery.data && zonesQuery.data ? (
        <>
          <RuleList rules={rulesQuery.data} zones={zonesQuery.data} onRefresh={reloadLists} />
          <ScreenFooter>
            <AddRuleButton variant={rulesQuery.data.length === 0 ? 'primary' : 'tonal'} />
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback
          query={{ error: rulesQuery.error ?? zonesQuery.error, refetch: reloadLists }}
        />
      )}
    </Screen>
  );
}
