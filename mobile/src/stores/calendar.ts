import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { onForeground } from '@/services/network';
import { currentDay, currentTimeZone } from '@/utils/days';

interface Calendar {
  today: string;
  timeZone: string;
}

const readCalendar = (): Calendar => ({ today: currentDay(), timeZone: currentTimeZone() });

export const useCalendar = create<Calendar>(readCalendar);

/** Follows midnight and time-zone changes, on the minute. Returns a way to stop. */
export function watchCalendar(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    clearTimeout(timer);
    timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS));
    const calendar = readCalendar();
    if (!shallow(calendar, useCalendar.getState())) useCalendar.setState(calendar);
  }
  check();
  const stopListening = onForeground(check);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
