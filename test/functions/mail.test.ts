import { once } from 'node:events';
import { mock } from 'node:test';
import { expect, test } from '@playwright/test';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '@/dev/addresses';
import { smtpMailer } from '@/functions/src/mail/smtpMailer';
import { outcome } from '@/test/functions/outcome';

for (const { fault, onRcptTo, timeoutMs, logged } of [
  {
    fault: 'refuses the recipient by name',
    onRcptTo: ({ address }, _, done) => done(new Error(`No mailbox ${address}`)),
    timeoutMs: 10_000,
    logged: /"responseCode":550/,
  },
  { fault: 'stops answering', onRcptTo: () => {}, timeoutMs: 300, logged: /TimeoutError|ETIMEDOUT/ },
]) {
  test(`a mail server that ${fault} is logged without the address or the code`, async () => {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo,
    });
    await once(server.listen(0, LOOPBACK), 'listening');
    const url = `smtp://${LOOPBACK}:${server.server.address().port}`;
    const mailer = smtpMailer({ url, from: 'codigos@example.com', timeoutMs });

    let log = '';
    const stderr = mock.method(process.stderr, 'write', (text) => (log += text));
    const result = await outcome(mailer.send({ to: 'ana@example.com', subject: '123456', text: '123456' }));
    stderr.mock.restore();
    server.close();

    expect(result).toBe('mail-unavailable');
    expect(log).toMatch(logged);
    expect(log).not.toMatch(/ana@|123456/);
  });
}
