/** Adds a zero-width space, so that a long address wraps at its "@" and not inside a word. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200B@');
}
