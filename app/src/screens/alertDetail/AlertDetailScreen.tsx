import { isEmergencyType } from '@nearwell/shared';
import type { ReactElement } from 'react';

import { EmergencyNotice } from './EmergencyNotice';
import { EmergencyView } from './EmergencyView';
import { StandardView } from './StandardView';
import { UnloadedView } from './UnloadedView';
import { DeviceGate } from '../../components/DeviceGate';
import type { ScreenProps } from '../../navigation/routes';
import { isActiveEmergency, useAlert } from '../../queries/alerts';

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>): ReactElement {
  const { deviceId, alertId, pushType } = route.params;
  const alertQuery = useAlert(deviceId, alertId);
  const { data: alert, dataUpdatedAt } = alertQuery;

  function renderView(): ReactElement {
    if (!alert) return <UnloadedView alertQuery={alertQuery} pushType={pushType} />;
    if (isActiveEmergency(alert))
      return <EmergencyView alert={alert} dataUpdatedAt={dataUpdatedAt} />;
    return <StandardView alert={alert} alertQuery={alertQuery} />;
  }

  const type = alert?.type ?? pushType;
  const notice = type && isEmergencyType(type) && (
    <EmergencyNotice type={type} wearerName={alert?.wearerName} />
  );
  return (
    <DeviceGate deviceId={deviceId} notice={notice}>
      {renderView}
    </DeviceGate>
  );
}
