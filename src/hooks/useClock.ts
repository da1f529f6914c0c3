import { hasActivePro } from '@taperline/domain/accounts';
import { getLocalDate, type CalendarDate } from '@taperline/domain/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/stores/session';

const TICK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns a primitive derived from the current time, and renders again when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

export function useToday(): CalendarDate {
  return useClockValue(getLocalDate);
}

/** Uses the stored expiry, so Pro also ends on time offline. */
export function useIsPro(): boolean {
  const account = useSession((state) => state.session?.account);
  return useClockValue((now) => account !== undefined && hasActivePro(account, now));
}
