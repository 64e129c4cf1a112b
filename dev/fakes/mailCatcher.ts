import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_STORED_MESSAGES = 1000;

export interface CaughtMessage {
  recipients: string[];
  subject: string;
  text: string;
}

interface MailCatcherOptions {
  host: string;
  smtpPort: number;
  inboxPort: number;
  onMessage?: (message: CaughtMessage) => void;
}

export interface MailCatcher {
  close(): Promise<void>;
}

function createSmtpServer(onMessage: (message: CaughtMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMessage({ recipients: envelope.rcptTo.map(({ address }) => address), subject, text });
        callback();
      }, callback);
    },
  });
}

/** `GET /?to=<address>` returns that recipient's messages as JSON, newest first. */
function createInboxServer(messages: CaughtMessage[]): Server {
  return createServer((request, response) => {
    const recipient = new URLSearchParams(request.url?.split('?')[1]).get('to');
    const matches = messages.filter(
      ({ recipients }) => !recipient || recipients.includes(recipient),
    );
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(matches));
  });
}

/** Accepts every message over SMTP and delivers none. */
export async function startMailCatcher({
  host,
  smtpPort,
  inboxPort,
  onMessage,
}: MailCatcherOptions): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const smtpServer = createSmtpServer((message) => {
    messages.unshift(message);
    messages.splice(MAX_STORED_MESSAGES);
    onMessage?.(message);
  });
  const inboxServer = createInboxServer(messages);
  // Without a listener, a client that resets its connection would end the process.
  smtpServer.on('error', (error) => console.error(`SMTP error: ${error.message}`));

  await once(smtpServer.listen(smtpPort, host), 'listening');
  await once(inboxServer.listen(inboxPort, host), 'listening');

  return {
    async close() {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
      await once(inboxServer.close(), 'close');
    },
  };
}
