import * as logger from 'firebase-functions/logger';
import { createTransport, type NodemailerError } from 'nodemailer';
import pTimeout from 'p-timeout';
import { Refusal } from '@/core/refusal';
import type { Mailer } from './mailer';

interface SmtpAccess {
  url: string;
  from: string;
  /** For the whole exchange. Nodemailer's own timeouts are for each step. */
  patienceMs: number;
}

export function smtpMailer({ url, from, patienceMs }: SmtpAccess): Mailer {
  const transport = createTransport({ url, connectionTimeout: patienceMs, socketTimeout: patienceMs }, { from });

  return {
    async send(mail) {
      try {
        await pTimeout(transport.sendMail(mail), { milliseconds: patienceMs });
      } catch (error) {
        // Not the message or the server's response: both quote the recipient.
        const { name, code, command, responseCode } = error as NodemailerError;
        logger.error('The mail server did not take a message', { kind: code ?? name, command, responseCode });
        throw new Refusal('mail-unavailable');
      }
    },
  };
}
