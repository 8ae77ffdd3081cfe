import { isEmergencyType } from '@nearwell/shared';
import type { Alert, PushType } from '@nearwell/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from './AlertActions';
import { EmergencyNotice } from './EmergencyNotice';
import { CallDeviceButton } from '../../components/CallDeviceButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';

interface UnloadedViewProps {
  alertQuery: UseQueryResult<Alert>;
  pushType: PushType | undefined;
}

/** While the alert is loading or has failed to, this says what the push said and offers the call. */
export function UnloadedView({ alertQuery, pushType }: UnloadedViewProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName } = useCurrentDevice();
  const isEmergency = pushType !== undefined && isEmergencyType(pushType);

  return (
    <Screen>
      <ScreenHeader title={t('alertDetail.title')} subtitle={wearerName} />
      <QueryFallback query={alertQuery}>
        {isEmergency && <EmergencyNotice type={pushType} wearerName={wearerName} />}
      </QueryFallback>
      <ScreenFooter>
        {isEmergency ? <EmergencyCallButton variant="emergency" /> : <CallDeviceButton />}
      </ScreenFooter>
    </Screen>
  );
}
