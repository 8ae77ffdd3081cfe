import type { Device } from '@nearwell/shared';
import type { ReactElement } from 'react';

import { Avatar } from './Avatar';
import type { AvatarProps } from './Avatar';
import { useWearerPhoto } from '../queries/photos';

interface WearerAvatarProps extends Pick<AvatarProps, 'size' | 'isMuted'> {
  device: Device;
}

export function WearerAvatar({ device, ...avatarProps }: WearerAvatarProps): ReactElement {
  const localPhotoUri = useWearerPhoto(device);
  return <Avatar name={device.wearerName} localPhotoUri={localPhotoUri} {...avatarProps} />;
}
