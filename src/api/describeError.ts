import { i18n } from '@/i18n';
import { errors } from '@/i18n/en/errors';
import { getErrorCode, getProblem } from './errors';

/** The message, in the user's words, for any thrown value. */
export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  // A newer server may answer with a code that this version of the app does not know.
  if (!code || !(code in errors)) return i18n.t('errors.internal_error');
  const { limit = '', supportEmail = '' } = getProblem(error) ?? {};
  return i18n.t(`errors.${code}`, { limit, supportEmail });
}
