import { useCalendar } from '@/stores/calendar';

/** The reader's day, written YYYY-MM-DD. It changes at midnight and with the time zone. */
export function useToday(): string {
  return useCalendar((calendar) => calendar.today);
}
