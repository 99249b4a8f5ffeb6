import { Refusal } from '@/core/refusal';
import * as logger from 'firebase-functions/logger';
import { createTransport, type NodemailerError } from 'nodemailer';
import pTimeout from 'p-timeout';
import type { Mailer } from '@/functions/src/mail/mailer';

interface SmtpAccess {
  url: string;
  from: string;
  /** For the whole exchange. Nodemailer's own timeouts are for each step. */
  timeoutMs: number;
}

export function smtpMailer({ url, from, timeoutMs }: SmtpAccess): Mailer {
  const transport = createTransport({ url, connectionTimeout: timeoutMs, socketTimeout: timeoutMs }, { from });

  return {
    async send(mail) {
      try {
        await pTimeout(transport.sendMail(mail), { milliseconds: timeoutMs });
      } catch (error) {
        // Not the message or the server's response: both quote the recipient.
        const { name, code, command, responseCode } = error as NodemailerError;
        logger.error('The mail server did not take a message', { kind: code ?? name, command, responseCode });
        throw new Refusal('mail-unavailable');
      }
    },
  };
}
