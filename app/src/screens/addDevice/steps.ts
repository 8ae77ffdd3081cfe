import type { ClaimRequest, Device } from '@nearwell/shared';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { PairingDraft } from './usePairingDraft';
import { hasErrorCode } from '../../api/errors';
import type { Mutation } from '../../queries/queryClient';

export const STEP_NAMES = ['DeviceStep', 'WearerStep', 'SosStep'] as const;

export type StepName = (typeof STEP_NAMES)[number];
export type StepRoutes = Record<StepName, undefined>;

export interface StepProps {
  draft: PairingDraft;
  claim: Mutation<Device, ClaimRequest>;
}

export function useStepNavigation(): NativeStackNavigationProp<StepRoutes> {
  return useNavigation();
}

/** Returns true for a refused claim that only a change in the first step can resolve. */
export function isDeviceRefusal(error: Error | null): boolean {
  return hasErrorCode(error, 'device_not_found') || hasErrorCode(error, 'device_already_claimed');
}
