import type { Alert } from '@nearwell/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertActions } from './AlertActions';
import { AlertFacts } from './AlertFacts';
import { AlertStateCard } from './AlertStateCard';
import { OtherEmergencies } from './OtherEmergencies';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StatusBanners } from '../../components/StatusBanners';
import { WearerAvatar } from '../../components/WearerAvatar';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useAcknowledgeAlert } from '../../queries/alerts';

interface StandardViewProps {
  alert: Alert;
  alertQuery: UseQueryResult<Alert>;
}

/** The view of every alert that is not a pending or open emergency. */
export function StandardView({ alert, alertQuery }: StandardViewProps): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const acknowledgement = useAcknowledgeAlert(alert);

  return (
    <Screen>
      <ScreenHeader
        title={t(`alertDetail.titles.${alert.type}`)}
        subtitle={device.wearerName}
        trailing={<WearerAvatar device={device} size={40} />}
      />
      <StatusBanners dataUpdatedAt={alertQuery.dataUpdatedAt} />
      <ScreenScrollView onRefresh={alertQuery.refetch}>
        <OtherEmergencies alertId={alert.id} />
        <AlertStateCard alert={alert} />
        <AlertFacts alert={alert} />
      </ScreenScrollView>
      <ScreenFooter>
        <AlertActions alert={alert} acknowledgement={acknowledgement} />
      </ScreenFooter>
    </Screen>
  );
}
