import type { Alert } from '@nearwell/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { isActiveEmergency, isUnresolved } from '../../queries/alerts';

/** An emergency appears by itself, so a tap this soon was aimed at the previous screen. */
const ENABLE_DELAY_MS = 1000;

interface AcknowledgeButtonProps {
  alert: Alert;
  isLoading: boolean;
  onPress: () => void;
}

/** It is shown disabled for a pending fall, so that the call button does not move at the deadline. */
export function AcknowledgeButton({
  alert,
  ...buttonProps
}: AcknowledgeButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setHasDelayElapsed(true), ENABLE_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setHasDelayElapsed(false);
      };
    }, []),
  );

  if (!isUnresolved(alert)) return null;
  const isDisabled = alert.state === 'pending' || (isActiveEmergency(alert) && !hasDelayElapsed);
  return (
    <Button
      variant="outline"
      icon="check"
      label={t('alertDetail.acknowledge')}
      isDisabled={isDisabled}
      {...buttonProps}
    />
  );
}
