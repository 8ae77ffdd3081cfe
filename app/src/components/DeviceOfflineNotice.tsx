import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useCurrentDevice } from '../hooks/useCurrentDevice';

/** For a screen that promises alerts, which an offline device cannot raise. */
export function DeviceOfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (useCurrentDevice().online) return null;
  return (
    <Notice
      icon="sensors-off"
      tone="warning"
      title={t('common.deviceOffline.title')}
      message={t('common.deviceOffline.message')}
    />
  );
}
