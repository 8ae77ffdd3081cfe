import type { Device } from '@nearwell/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { Screen, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { hasErrorCode } from '../api/errors';
import { CurrentDeviceContext } from '../hooks/useCurrentDevice';
import { useAppNavigation } from '../navigation/routes';
import { useDevice } from '../queries/devices';

interface DeviceGateProps {
  deviceId: string;
  /** Shown above the skeleton or the error while there is no device. */
  notice?: ReactNode;
  children: (device: Device) => ReactNode;
}

/** Polls a device and provides it to `useCurrentDevice`. Until it has one, it shows why not. */
export function DeviceGate({ deviceId, notice, children }: DeviceGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deviceQuery = useDevice(deviceId);

  if (hasErrorCode(deviceQuery.error, 'not_found')) {
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            illustration="link-off"
            tone="neutral"
            title={t('errors.noAccess.title')}
            message={t('errors.noAccess.message')}
          />
        </ScreenScrollView>
        <ScreenFooter>
          <Button
            label={t('errors.noAccess.action')}
            onPress={() => navigation.popTo('DeviceList')}
          />
        </ScreenFooter>
      </Screen>
    );
  }
  if (!deviceQuery.data) {
    return (
      <Screen>
        <ScreenHeader title={t('common.appName')} />
        <QueryFallback query={deviceQuery}>{notice}</QueryFallback>
      </Screen>
    );
  }
  return (
    <CurrentDeviceContext value={deviceQuery.data}>
      {children(deviceQuery.data)}
    </CurrentDeviceContext>
  );
}
