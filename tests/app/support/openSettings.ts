import { openDevice, openTab } from './actions';
import { renderApp } from './renderApp';

/** Launches the app and opens the Settings tab of the wearer Carmen. */
export async function openSettings(...renderArguments: Parameters<typeof renderApp>) {
  renderApp(...renderArguments);
  await openDevice();
  await openTab('Settings');
}
