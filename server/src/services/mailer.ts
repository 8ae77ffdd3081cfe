export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail server does not accept `email`. */
  sendEmail: (email: Email) => Promise<void>;
}
