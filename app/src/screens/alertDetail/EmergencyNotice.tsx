import type { EmergencyType } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ALERT_TYPE_APPEARANCES } from '../../components/alertAppearance';
import { Notice } from '../../components/Notice';
import { getEmergencyHeadline } from '../../localization/alertTexts';

interface EmergencyNoticeProps {
  type: EmergencyType;
  wearerName: string | undefined;
}

/** Says what is known of an emergency whose full view lacks data. */
export function EmergencyNotice({ type, wearerName }: EmergencyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const title = wearerName
    ? getEmergencyHeadline({ type, wearerName })
    : t(`alertDetail.titles.${type}`);
  return <Notice icon={ALERT_TYPE_APPEARANCES[type].icon} tone="emergency" title={title} />;
}
