import { once } from 'node:events';
import { mock } from 'node:test';
import { expect, test } from '@playwright/test';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '@/dev/addresses';
import { smtpMailer } from '@/functions/src/mail/smtpMailer';

/** Sends one mail to a server that offers no TLS. */
async function sendTo(handlers, { login = '', query = '', timeoutMs = 10_000 } = {}) {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const url = `smtp://${login}${LOOPBACK}:${server.server.address().port}${query}`;

  let log = '';
  const stderr = mock.method(process.stderr, 'write', (text) => (log += text));
  const result = await smtpMailer({ url, from: 'codigos@example.com', timeoutMs })
    .send({ to: 'ana@example.com', subject: '123456', text: '123456' })
    .catch(({ reason }) => reason);
  stderr.mock.restore();
  server.close();
  return { result, log };
}

for (const { fault, handlers, timeoutMs, expected, logged } of [
  {
    fault: 'refuses the recipient by name',
    handlers: { onRcptTo: ({ address }, _, done) => done(new Error(`No mailbox ${address}`)) },
    expected: 'mail-unavailable',
    logged: /"responseCode":550/,
  },
  {
    fault: 'stops answering',
    handlers: { onData() {} },
    timeoutMs: 1_000,
    expected: 'unconfirmed',
    logged: /TimeoutError/,
  },
  {
    fault: 'hangs up once it has the message',
    handlers: {
      onData(message) {
        message.resume().on('end', () => this.connections.forEach((connection) => connection.close()));
      },
    },
    expected: 'unconfirmed',
    logged: /ECONNECTION/,
  },
]) {
  test(`a mail server that ${fault} gives ${expected}, logged without the address or the code`, async () => {
    const { result, log } = await sendTo(handlers, { timeoutMs });
    expect(result).toBe(expected);
    expect(log).toMatch(logged);
    expect(log).not.toMatch(/ana@|123456/);
  });
}

for (const query of ['', '?requireTLS=false', '?ignoreTLS=true']) {
  test(`the password of smtp://…${query} never goes to a server without TLS`, async () => {
    const onAuth = mock.fn((_login, _session, done) => done(null, { user: 'loja' }));
    const { result, log } = await sendTo({ onAuth }, { login: 'loja:segredo@', query });
    expect(result).toBe('mail-unavailable');
    expect(log).toContain('STARTTLS');
    expect(onAuth.mock.callCount()).toBe(0);
  });
}
