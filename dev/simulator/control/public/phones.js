import { cloneTemplate } from './templates.js';

/** The frame's height and margins in phone.css, in pixels. */
const PHONE_OUTER_HEIGHT_PX = 900;

const container = document.getElementById('phones');

export function setUpPhones(ports) {
  const secondPhone = createPhone('Second phone', ports.secondPreview);
  container.append(createPhone('Phone', ports.preview));

  const toggle = document.getElementById('second-phone');
  toggle.addEventListener('click', () => {
    if (secondPhone.isConnected) secondPhone.remove();
    else container.append(secondPhone);
    toggle.ariaPressed = String(secondPhone.isConnected);
  });

  fitPhonesToWindow();
  window.addEventListener('resize', fitPhonesToWindow);
}

function createPhone(title, port) {
  const phone = cloneTemplate('phone');
  const frame = phone.querySelector('iframe');
  frame.title = title;
  frame.src = `http://${location.hostname}:${port}/?insets=47,34`;
  frame.addEventListener('load', () => phone.classList.add('loaded'));
  return phone;
}

function fitPhonesToWindow() {
  container.style.setProperty('--scale', Math.min(1, window.innerHeight / PHONE_OUTER_HEIGHT_PX));
}
