import * as logger from 'firebase-functions/logger';
import { createTransport, type NodemailerError } from 'nodemailer';
import pTimeout, { TimeoutError } from 'p-timeout';
import { Refusal } from '@/core/refusal';
import type { Mailer } from '@/functions/src/mail/mailer';

interface SmtpAccess {
  url: string;
  from: string;
  /** How long `send` waits for the whole exchange, which goes on after that. */
  timeoutMs: number;
}

/** A server that is slow, or that hangs up with no answer, may have the message all the same. */
function mayHaveArrived(error: NodemailerError): boolean {
  return (
    (error.code === 'ECONNECTION' && !error.responseCode) || error.syscall === 'read' || error instanceof TimeoutError
  );
}

export function smtpMailer({ url, from, timeoutMs }: SmtpAccess): Mailer {
  // Left to itself, Nodemailer sends the password in clear to a server that offers no STARTTLS.
  const requireTLS = url.includes('@');
  const transport = createTransport({ url, requireTLS, connectionTimeout: timeoutMs / 2 }, { from });

  return {
    async send(mail) {
      try {
        await pTimeout(transport.sendMail(mail), { milliseconds: timeoutMs });
        return 'taken';
      } catch (error) {
        // Not the message or the server's response: both quote the recipient.
        const { name, code, command, responseCode } = error as NodemailerError;
        logger.error('The mail server did not take a message', { kind: code ?? name, command, responseCode });
        if (mayHaveArrived(error as NodemailerError)) return 'unconfirmed';
        throw new Refusal('mail-unavailable');
      }
    },
  };
}
