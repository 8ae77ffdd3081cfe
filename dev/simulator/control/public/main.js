import { renderPendants } from './pendants.js';
import { setUpPhones } from './phones.js';
import { getJson, postCommand } from './requests.js';
import { renderList } from './templates.js';

const POLL_INTERVAL_MS = 500;
const COPIED_LABEL_DURATION_MS = 900;

const clockFormat = new Intl.DateTimeFormat([], {
  weekday: 'short',
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
});
const listFormat = new Intl.ListFormat('en');

function renderSetup({ logins, password, curlExample, ports }) {
  renderList('logins', logins);
  document.getElementById('password').textContent = password;
  document.getElementById('curl').textContent = curlExample;
  setUpPhones(ports);
}

function renderState({ now, pendants, pushes, emails }) {
  const unclaimedPendants = pendants.filter(({ wearerName }) => wearerName === null);
  document.getElementById('clock').textContent = clockFormat.format(new Date(now));
  renderPendants(pendants);
  renderList('unclaimed', unclaimedPendants);
  renderList('pushes', pushes.map(describePushGroup));
  renderList('emails', emails);
}

function describePushGroup({ title, body, priority, recipientNames, pushCount }) {
  const count = pushCount === 1 ? '1 push' : `${pushCount} pushes`;
  return {
    title,
    body,
    priorityLabel: priority === 'high' ? 'High priority' : '',
    recipients: `${count} to ${listFormat.format(recipientNames.toSorted())}`,
  };
}

async function pollState() {
  const state = await getJson('/state');
  if (state) renderState(state);
  setTimeout(pollState, POLL_INTERVAL_MS);
}

async function copyText(button) {
  await navigator.clipboard.writeText(button.textContent);
  button.classList.add('copied');
  setTimeout(() => button.classList.remove('copied'), COPIED_LABEL_DURATION_MS);
}

document.addEventListener('click', ({ target }) => {
  if (target.matches('.copyable')) copyText(target);
  if (target.matches('[data-minutes]')) {
    postCommand(target, '/clock/advance', { minutes: Number(target.dataset.minutes) });
  }
});

renderSetup(await getJson('/setup'));
await pollState();
