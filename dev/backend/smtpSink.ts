import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './addresses';
import type { Mail } from './Mailbox';

interface SmtpSink {
  url: string;
  stop: () => void;
}

/** Accepts mail on a free loopback port, and passes it to `onMail` instead of delivering it. */
export async function startSmtpSink(onMail: (mail: Mail) => void): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const to of recipients) onMail({ to, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error: NodeJS.ErrnoException) => {
    // A sender that is stopped in the middle of a mail resets its connection.
    if (error.code !== 'ECONNRESET') console.error('SMTP sink failed:', error);
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    stop: () => smtpServer.close(),
  };
}
