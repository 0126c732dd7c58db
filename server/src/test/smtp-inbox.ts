import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps the messages it receives, by recipient. */
export async function startSmtpInbox() {
  const mailsByRecipient = new Map<string, ParsedMail[]>();
  const listMails = (recipient: string) => mailsByRecipient.get(recipient) ?? [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const mail = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        mailsByRecipient.set(address, [...listMails(address), mail]);
      }
      callback();
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    listMails,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
