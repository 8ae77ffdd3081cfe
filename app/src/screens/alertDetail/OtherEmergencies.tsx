import type { ReactElement } from 'react';

import { EmergencyStrip } from '../../components/EmergencyStrip';
import { getEmergencyHeadline } from '../../localization/alertTexts';
import { useOtherEmergencies } from '../../queries/alerts';
import { useColors } from '../../styles/useColors';

/** Lists every active emergency other than `alertId`, so that no alert's screen hides one. */
export function OtherEmergencies({ alertId }: { alertId: string }): ReactElement[] {
  const outline = { borderColor: useColors().onEmergency, borderWidth: 2 };
  return useOtherEmergencies(alertId).map((alert) => (
    <EmergencyStrip
      key={alert.id}
      alert={alert}
      title={getEmergencyHeadline(alert)}
      style={outline}
    />
  ));
}
