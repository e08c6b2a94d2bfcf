import { create } from 'zustand';

interface DayRequests {
  /** The days whose first request failed or took over 8 s, and that are being tried again. */
  retrying: string[];
  /** Goes up when the server would answer differently for every day, as for another country. */
  round: number;
}

export const useDayRequests = create<DayRequests>(() => ({ retrying: [], round: 0 }));

export function noteRetrying(day: string, isRetrying: boolean): void {
  const { retrying } = useDayRequests.getState();
  if (retrying.includes(day) === isRetrying) return;
  useDayRequests.setState({
    retrying: isRetrying ? [...retrying, day] : retrying.filter((each) => each !== day),
  });
}

export function beginRound(): void {
  useDayRequests.setState(({ round }) => ({ round: round + 1 }));
}
