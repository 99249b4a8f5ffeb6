export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /**
   * Gives `unconfirmed` when the mail server has said neither yes nor no, so the message may still arrive.
   * Refuses with `mail-unavailable` when it surely will not.
   */
  send(mail: Mail): Promise<'taken' | 'unconfirmed'>;
}
