import { createContext, use } from 'react';
import type { ComponentType } from 'react';

import type { MapProps } from './map';
import type { PushGateway, Unsubscribe } from './pushGateway';

export interface TokenStorage {
  /** Resolves to null when no token is stored, and rejects when the keystore is unreadable. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface Dialer {
  /** Opens the dialer with an E.164 number. Rejects when the phone cannot place calls. */
  dialNumber: (phone: string) => Promise<void>;
}

export interface PickedPhoto {
  localPhotoUri: string;
  /** The image, in the form that the platform's FormData accepts as a file. */
  file: Blob;
}

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto: () => Promise<PhotoPickResult>;
}

export interface KeyPinning {
  /** No request is sent until this resolves, or at all if it rejects. */
  initialize: () => Promise<void>;
  /** May be called after the blocked request has already failed. */
  onMismatch: (handler: () => void) => Unsubscribe;
}

/** What an entry point hands to <App>. */
export interface AppServices {
  apiUrl: string;
  MapView: ComponentType<MapProps>;
  pushGateway: PushGateway;
  tokenStorage: TokenStorage;
  dialer: Dialer;
  photoPicker: PhotoPicker;
  keyPinning: KeyPinning;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside <App>');
  return services;
}
