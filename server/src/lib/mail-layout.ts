import { Eta } from 'eta';
import type { Mail } from './mailer.ts';

interface MailContent {
  to: string;
  subject: string;
  heading: string;
  /** Shown large between the heading and the paragraphs, such as a sign-in code. */
  highlight: string;
  paragraphs: string[];
}

const eta = new Eta({ views: import.meta.dirname, cache: true });

export function renderMail({ to, subject, ...content }: MailContent): Mail {
  return {
    to,
    subject,
    text: [content.heading, content.highlight, ...content.paragraphs, 'Awning'].join('\n\n'),
    html: eta.render('mail-layout', content),
  };
}
