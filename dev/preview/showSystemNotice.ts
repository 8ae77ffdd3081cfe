const NOTICE_ID = 'system-notice';
const VISIBLE_DURATION_MS = 6000;

/** Shows `text` where a phone would open a system screen, such as the dialer. */
export function showSystemNotice(text: string): void {
  document.getElementById(NOTICE_ID)?.remove();

  const notice = document.createElement('div');
  notice.id = NOTICE_ID;
  notice.setAttribute('role', 'status');
  notice.textContent = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), VISIBLE_DURATION_MS);
}
