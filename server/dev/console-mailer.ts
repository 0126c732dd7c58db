import type { Mailer } from '../src/lib/mailer.ts';

export const consoleMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`\nMail to ${to}: ${subject}\n`);
  },
};
