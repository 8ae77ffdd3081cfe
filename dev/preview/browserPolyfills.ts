import { BackHandler } from 'react-native';

import { showSystemNotice } from './showSystemNotice';

/** Supplies what the app uses on a phone and a desktop browser lacks. */
export function installBrowserPolyfills(): void {
  // react-native-web's version logs an error on every use.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  // react-native-web's Share calls this.
  navigator.share = (data) => {
    showSystemNotice(`Share: ${data?.text ?? ''}`);
    return Promise.resolve();
  };
}
