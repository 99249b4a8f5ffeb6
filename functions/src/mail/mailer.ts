export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Refuses with `mail-unavailable` unless the mail server took the message. */
  send(mail: Mail): Promise<void>;
}
