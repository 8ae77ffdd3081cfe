import { postCommand } from './requests.js';
import { cloneTemplate, fillFields } from './templates.js';

const ACTIVITY_LABELS = {
  at_home: 'At home',
  away: 'Away',
  walking_out: 'Walking out',
  walking_home: 'Walking home',
  strolling: 'Strolling',
  silent: 'Silent',
};

const cardsByImei = new Map();

/** Updates the cards in place, so that focus and a dragged slider survive. */
export function renderPendants(pendants) {
  for (const pendant of pendants) {
    if (!cardsByImei.has(pendant.imei)) cardsByImei.set(pendant.imei, appendCard(pendant.imei));
    const card = cardsByImei.get(pendant.imei);
    card.hidden = pendant.wearerName === null;
    if (!card.hidden) updateCard(card, pendant);
  }
}

function appendCard(imei) {
  const card = cloneTemplate('pendant');
  const path = `/pendants/${imei}/actions`;
  for (const button of card.querySelectorAll('[data-action]')) {
    button.addEventListener('click', () =>
      postCommand(button, path, { type: button.dataset.action }),
    );
  }

  const slider = card.querySelector('input');
  slider.addEventListener('input', () => updateBatteryLabel(card));
  slider.addEventListener('change', () =>
    postCommand(slider, path, { type: 'set_battery', batteryPct: slider.valueAsNumber }),
  );

  document.getElementById('pendants').append(card);
  return card;
}

function updateCard(card, { imei, wearerName, activity, batteryPct }) {
  const [initial] = wearerName;
  fillFields(card, { imei, wearerName, initial, activityLabel: ACTIVITY_LABELS[activity] });
  card.ariaLabel = wearerName;

  const isSilent = activity === 'silent';
  card.classList.toggle('silent', isSilent);
  card.querySelector('fieldset').disabled = isSilent;
  card.querySelector('[data-action="go_silent"]').hidden = isSilent;
  card.querySelector('[data-action="resume"]').hidden = !isSilent;

  const slider = card.querySelector('input');
  if (!slider.matches(':active, [aria-busy]')) slider.value = batteryPct;
  updateBatteryLabel(card);
}

function updateBatteryLabel(card) {
  card.querySelector('.battery-level').textContent = `${card.querySelector('input').value}%`;
}
