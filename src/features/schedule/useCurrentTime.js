import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../store/ServicesContext';

/** Returns `Date.now()` as of the last time that the screen gained focus or the app resumed. */
export function useCurrentTime() {
  const { appLifecycle } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNowMs(Date.now());
      updateTime();
      return appLifecycle.addListener(updateTime);
    }, [appLifecycle]),
  );

  return nowMs;
}
