import { useState } from 'react';

import { showToast } from '../../components';
import { t } from '../../i18n';
import type { ApiError } from '../../redux/api';
import { useAdapters } from '../../services/AdaptersContext';
import { runAction } from '../connection/runAction';

const RESEND_DELAY_MS = 30_000;

export type CodeActions = {
  verifyCode: (code: string) => Promise<unknown>;
  requestCode: () => Promise<unknown>;
};

/** A new code can be requested `durationMs` after the `performance.now()` time `startMs`. */
export type ResendDelay = { durationMs: number; startMs?: number };

type CodeEntry = {
  code: string;
  error?: string;
  isLocked: boolean;
  resendDelay: ResendDelay;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
  resendCode: () => void;
};

/** Holds a typed one-time code and the result of the latest attempt to verify or resend it. */
export function useCodeEntry({ verifyCode, requestCode }: CodeActions): CodeEntry {
  const { haptics } = useAdapters();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);
  const [resendDelay, setResendDelay] = useState<ResendDelay>({ durationMs: RESEND_DELAY_MS });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setError(undefined);
  }

  function rejectCode(message: string): void {
    haptics.play('error');
    setCode('');
    setError(message);
  }

  function waitForNewCode({ code: errorCode, message, details }: ApiError): void {
    rejectCode(message);
    setIsLocked(errorCode === 'sign_in_locked');
    setResendDelay({ durationMs: (details?.retryAfterS ?? 0) * 1000, startMs: performance.now() });
  }

  const errorHandlers = {
    wrong_code: ({ details }: ApiError): void =>
      rejectCode(t('auth.code.wrong', { count: details?.remainingAttemptCount ?? 0 })),
    identifier_in_use: ({ message }: ApiError): void => rejectCode(message),
    code_expired: waitForNewCode,
    sign_in_locked: waitForNewCode,
    too_many_code_requests: waitForNewCode,
  };

  function submitCode(completeCode: string): void {
    changeCode(completeCode);
    void runAction(() => verifyCode(completeCode), errorHandlers);
  }

  function resendCode(): void {
    void runAction(async () => {
      await requestCode();
      changeCode('');
      setIsLocked(false);
      setResendDelay({ durationMs: RESEND_DELAY_MS, startMs: performance.now() });
      showToast({ message: t('auth.code.resent'), tone: 'success' });
    }, errorHandlers);
  }

  return { code, error, isLocked, resendDelay, changeCode, submitCode, resendCode };
}
