import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/appServices';

/** Reads the phone's setting, and again each time the app returns to the foreground. */
export function useNeedsDoNotDisturbOverride(): boolean {
  const { pushGateway } = useServices();
  const { data = false } = useQuery({
    queryKey: ['needsDoNotDisturbOverride'],
    queryFn: () => pushGateway.needsDoNotDisturbOverride(),
    meta: { isPersisted: false },
  });
  return data;
}
