import { useRef, useState } from 'react';

/**
 * Tracks a request that resolves to `{error}`. `runRequest(sendRequest, {onSuccess, onError})` is
 * ignored while an earlier request is pending.
 */
export function useRequest() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // Autofill can deliver two change events before the next render.
  const isPendingRef = useRef(false);

  async function runRequest(sendRequest, { onSuccess, onError } = {}) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    const result = await sendRequest();
    isPendingRef.current = false;
    setIsPending(false);
    if (result.error) {
      setError(result.error);
      onError?.(result.error);
    } else {
      onSuccess?.();
    }
  }

  return { isPending, error, runRequest, clearError: () => setError(null) };
}
