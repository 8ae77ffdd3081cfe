const errorBanner = document.getElementById('error');

/** Resolves to undefined when the request fails. */
export async function getJson(path) {
  const response = await sendRequest(path);
  return response?.json();
}

/** Posts `body`, and marks `control` as busy until the simulator has handled it. */
export async function postCommand(control, path, body) {
  control.ariaBusy = 'true';
  await sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  control.ariaBusy = null;
}

/** Shows a failure in the banner. */
async function sendRequest(path, options) {
  const response = await fetch(path, options).catch(() => undefined);
  errorBanner.hidden = response?.ok === true;
  if (response?.ok) return response;

  errorBanner.textContent = response
    ? `${path} answered ${response.status}. The terminal has the details.`
    : 'The simulator is not running. Start it with npm run dev.';
  return undefined;
}
