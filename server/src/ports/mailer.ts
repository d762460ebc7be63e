/** Plain text only, so that nothing a person typed can become markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (email: Email) => Promise<void>;
}
