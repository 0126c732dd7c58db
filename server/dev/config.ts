import { parseConfig } from '../src/config.ts';
import { findLanAddress } from './lan-address.ts';

export const devConfig = parseConfig({
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/awning_dev',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Awning <no-reply@awning.example>',
  PUBLIC_BASE_URL: `http://${findLanAddress()}:${process.env.PORT ?? 3000}`,
  SUPPORT_EMAIL: 'support@awning.example',
  TRUST_PROXY: '0',
  ...process.env,
});
