import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

/** The time at mount, renewed when the app returns to the foreground on a later day. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useForegroundEffect(() => {
    if (!isSameDay(now, clock.getNow())) setNow(clock.getNow());
  });
  return now;
}
