import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorCode, type BackendErrorCode } from '../../services/backend';

interface BackendRequest {
  isPending: boolean;
  errorCode: BackendErrorCode | null;
  clearError: () => void;
  /** Ignores calls while a request is pending. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

export function useBackendRequest(): BackendRequest {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<BackendErrorCode | null>(null);
  const isPendingRef = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    Keyboard.dismiss();
    setIsPending(true);
    setErrorCode(null);
    await request().catch((error: unknown) => setErrorCode(getErrorCode(error)));
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, errorCode, clearError: () => setErrorCode(null), runRequest };
}
