import { create } from 'zustand';

/** The days whose first request failed or took over 8 s, and that are being tried again. */
export const useRetryingDays = create<{ days: string[] }>(() => ({ days: [] }));

export function noteRetrying(day: string, isRetrying: boolean): void {
  const { days } = useRetryingDays.getState();
  if (days.includes(day) === isRetrying) return;
  useRetryingDays.setState({
    days: isRetrying ? [...days, day] : days.filter((each) => each !== day),
  });
}
