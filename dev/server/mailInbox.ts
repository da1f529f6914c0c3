import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  code: string | null;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port that keeps its messages in memory. */
export async function startMailInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const message = {
          to: envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          subject,
          code: /\b\d{8}\b/.exec(text)?.[0] ?? null,
          receivedAt: new Date().toISOString(),
        };
        messages.unshift(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
