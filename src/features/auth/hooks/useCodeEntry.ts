import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getErrorCode, getProblem, limits } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { showToast } from '@/ui';
import { signInWithCode } from '../api/signIn';
import { sendCode } from '../pendingCode';

export function useCodeEntry(email: string) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  // Autofill can deliver the code twice within one render.
  const isVerifying = useRef(false);

  const verification = useMutation({
    mutationFn: (enteredCode: string) => signInWithCode(email, enteredCode),
    onError: (error) => {
      isVerifying.current = false;
      if (getErrorCode(error) === 'code_invalid') setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => sendCode(email),
    onError: (error) => showToast(describeError(error), 'error'),
    onSuccess: () => {
      setCode('');
      verification.reset();
      showToast(t('auth.resent'));
    },
  });

  const errorCode = getErrorCode(verification.error);
  const isCodeUnusable = errorCode === 'too_many_attempts' || errorCode === 'code_expired';

  function changeCode(newCode: string) {
    if (isVerifying.current || isCodeUnusable) return;
    setCode(newCode);
    if (newCode.length < limits.codeLength || !isOnline) return;
    isVerifying.current = true;
    verification.mutate(newCode);
  }

  function describeVerificationError() {
    if (!verification.error) return undefined;
    const attemptsRemaining = getProblem(verification.error)?.attemptsRemaining;
    return attemptsRemaining
      ? t('auth.codeIncorrect', { count: attemptsRemaining })
      : describeError(verification.error);
  }

  return {
    code,
    changeCode,
    errorMessage: describeVerificationError(),
    isCodeUnusable,
    /** The server never verified the code, so the same one can be sent again. */
    canRetry: verification.isError && !isCodeUnusable && code.length === limits.codeLength,
    /** The code was completed offline and has not been sent yet. */
    isUnsent: verification.isIdle && code.length === limits.codeLength,
    isVerifying: verification.isPending,
    resend,
  };
}
