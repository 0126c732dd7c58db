import { afterAll, expect, test } from 'vitest';
import { startSmtpInbox } from '../test/smtp-inbox.ts';
import { renderMail } from './mail-layout.ts';
import { createSmtpMailer } from './mailer.ts';

const inbox = await startSmtpInbox();
afterAll(inbox.close);

test('a mail arrives over SMTP with a text part and an escaped HTML part', async () => {
  const mailer = createSmtpMailer({ SMTP_URL: inbox.url, MAIL_FROM: 'no-reply@awning.example' });
  const content = { subject: 'Code', heading: 'Salt & Rye', highlight: '004271', paragraphs: [] };

  await mailer.sendMail(renderMail({ to: 'owner@bakery.example', ...content }));

  expect(inbox.listMails('owner@bakery.example')).toMatchObject([
    {
      text: expect.stringContaining('Salt & Rye\n\n004271'),
      html: expect.stringContaining('Salt &amp; Rye'),
    },
  ]);
});
