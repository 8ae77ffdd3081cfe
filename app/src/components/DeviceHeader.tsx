import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from './ScreenHeader';
import { WearerAvatar } from './WearerAvatar';
import { useCurrentDevice } from '../hooks/useCurrentDevice';
import { useAppNavigation } from '../navigation/routes';

interface DeviceHeaderProps {
  title: string;
  /** Replaces the wearer's avatar. */
  trailing?: ReactNode;
}

/** The header of a device's tab. Its arrow leads to the Device list. */
export function DeviceHeader({ title, trailing }: DeviceHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const device = useCurrentDevice();
  return (
    <ScreenHeader
      title={title}
      subtitle={device.wearerName}
      trailing={trailing ?? <WearerAvatar device={device} size={40} />}
      onBack={() => navigation.popTo('DeviceList')}
    />
  );
}
