import { useEffect, useState } from 'react';

import { useSendTestNotification } from '../../queries/account';
import { useServices } from '../../services/appServices';

export const TEST_ARRIVAL_TIMEOUT_MS = 20_000;

export type NotificationTestStatus = 'idle' | 'failed' | 'sent' | 'received' | 'notReceived';

interface NotificationTest {
  status: NotificationTestStatus;
  /** Why the status is "failed". */
  error: Error | null;
  startTest: () => void;
}

/** Sends a push through the server, and reports whether it reached this phone. */
export function useNotificationTest(): NotificationTest {
  const { pushGateway } = useServices();
  const { mutate: sendTest, error } = useSendTestNotification();
  const [status, setStatus] = useState<NotificationTestStatus>('idle');

  useEffect(
    () =>
      pushGateway.onMessage(({ data }) => {
        if (data.type === 'test') setStatus('received');
      }),
    [pushGateway],
  );

  useEffect(() => {
    if (status !== 'sent') return undefined;
    const timer = setTimeout(() => setStatus('notReceived'), TEST_ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function startTest(): void {
    if (status === 'sent') return;
    setStatus('sent');
    sendTest(undefined, { onError: () => setStatus('failed') });
  }

  return { status, error, startTest };
}
