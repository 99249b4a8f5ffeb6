import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '@/dev/addresses';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface Inbox {
  /** Newest first. */
  mails: Mail[];
  /** The sign-in code in the newest mail to that address. */
  codeFor(email: string): string;
  stop(): Promise<void>;
}

/** Stands around the keeping of each mail. The sender is answered when it ends, and refused if it throws. */
export type MailMiddleware = (keep: () => void) => void | Promise<void>;

/** An SMTP server that keeps what it receives and sends nothing on. */
export async function startInbox(port: number, middleware: MailMiddleware = (keep) => keep()): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) =>
          middleware(() => mails.unshift({ to, subject, text, receivedAt: new Date() })),
        )
        .then(() => done(), done);
    },
  });
  smtp.on('error', (error) => console.error(`Inbox: ${error.message}`));
  await once(smtp.listen(port, LOOPBACK), 'listening');

  return {
    mails,
    codeFor(email) {
      const code = mails.find(({ to }) => to === email)?.subject.replace(/\D/g, '');
      if (!code) throw new Error(`No sign-in code was mailed to ${email}.`);
      return code;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
