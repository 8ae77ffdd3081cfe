import { zodResolver } from '@hookform/resolvers/zod';
import {
  createClaimRequestSchema,
  createSimNumberSchema,
  createSosContactInputSchema,
  formatPhone,
  imeiSchema,
  nameSchema,
} from '@nearwell/shared';
import type { ClaimRequest, SosContactInput } from '@nearwell/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getPhoneTimeZone } from '../../localization/formatTime';
import { getUserRegion } from '../../localization/i18n';
import { useAccount } from '../../queries/account';
import type { PickedPhoto } from '../../services/appServices';

export interface PairingDraft {
  deviceForm: UseFormReturn<Pick<ClaimRequest, 'imei' | 'simNumber'>>;
  wearerForm: UseFormReturn<Pick<ClaimRequest, 'wearerName'>>;
  sosForm: UseFormReturn<SosContactInput>;
  photo: PickedPhoto | null;
  setPhoto: (photo: PickedPhoto | null) => void;
  isDirty: boolean;
  /** Throws unless all three forms are valid. */
  buildClaim: () => ClaimRequest;
}

/** Holds the input of all steps, so that it outlives a step that the user has left. */
export function usePairingDraft(): PairingDraft {
  const region = getUserRegion();
  const account = useAccount().data;
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);

  const deviceForm = useForm({
    resolver: zodResolver(z.object({ imei: imeiSchema, simNumber: createSimNumberSchema(region) })),
    defaultValues: { imei: '', simNumber: '' },
  });
  const wearerForm = useForm({
    resolver: zodResolver(z.object({ wearerName: nameSchema })),
    defaultValues: { wearerName: '' },
  });
  const sosForm = useForm({
    resolver: zodResolver(createSosContactInputSchema(region)),
    values: { name: account?.displayName ?? '', phone: formatPhone(account?.phone ?? '') },
    resetOptions: { keepDirtyValues: true },
  });

  // Reading `formState` subscribes to it, so neither read may be short-circuited.
  const isDeviceFormDirty = deviceForm.formState.isDirty;
  const isWearerFormDirty = wearerForm.formState.isDirty;

  return {
    deviceForm,
    wearerForm,
    sosForm,
    photo,
    setPhoto,
    // The SOS step cannot be reached without a wearer name.
    isDirty: isDeviceFormDirty || isWearerFormDirty,
    buildClaim: () =>
      createClaimRequestSchema(region).parse({
        ...deviceForm.getValues(),
        ...wearerForm.getValues(),
        sosContact: sosForm.getValues(),
        timeZone: getPhoneTimeZone(),
      }),
  };
}
