import { miniSerializeError } from '@reduxjs/toolkit';

import { showToast } from '../../components';
import { isApiError, type ApiError } from '../../redux/api';
import { hasUnknownOutcome } from '../../services/http/apiError';

/** Handlers by error code. A handled error shows no toast. */
export type InlineErrorHandlers = Record<string, (error: ApiError) => void>;

/**
 * Runs one user action and resolves to whether it succeeded. An API error shows its message in a
 * toast. If the outcome is unknown, the toast has a Retry button that runs `action` again.
 */
export async function runAction(
  action: () => Promise<unknown>,
  inlineHandlers: InlineErrorHandlers = {},
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    // The end of the session aborts every pending request.
    if (miniSerializeError(error).name === 'AbortError') {
      return false;
    }
    if (!isApiError(error)) {
      throw error;
    }
    const handleInline = inlineHandlers[error.code];
    if (handleInline) {
      handleInline(error);
    } else if (hasUnknownOutcome(error)) {
      showToast({ message: error.message, onRetry: () => void runAction(action, inlineHandlers) });
    } else {
      showToast({ message: error.message });
    }
    return false;
  }
}
