import { reportSchema } from '@evenbrief/core/contract/report';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { createSavedStore } from '@/stores/savedStore';

import { ApiError, request } from './api';
import { isOnline, onForeground } from './network';

import type { Report } from '@evenbrief/core/contract/report';

const MOST_WAITING = 50;
const TOO_MANY_REQUESTS = 429;

interface WaitingReport {
  storyId: string;
  report: Report;
}

/** Reports that the server has not had yet, oldest first. A reset discards them. */
const useWaitingReports = createSavedStore<{ waiting: WaitingReport[] }>({
  name: 'waiting-reports',
  version: 1,
  schema: () =>
    z.object({ waiting: z.array(z.object({ storyId: z.string(), report: reportSchema })) }),
  initial: () => ({ waiting: [] }),
});

const waitingReports = (): WaitingReport[] => useWaitingReports.getState().waiting;

export type ReportOutcome = 'sent' | 'waiting' | 'refused' | 'full';

const refused = new WeakSet<WaitingReport>();

/** Says whether the server is done with the report. One that it will never take is given up. */
async function deliver(entry: WaitingReport): Promise<boolean> {
  const path = `/stories/${encodeURIComponent(entry.storyId)}/reports`;
  try {
    await request({ method: 'POST', path, body: entry.report, retry: false });
    return true;
  } catch (error) {
    const isFinal =
      error instanceof ApiError && error.kind === 'refused' && error.status !== TOO_MANY_REQUESTS;
    if (isFinal) refused.add(entry);
    return isFinal;
  }
}

let lastRun = Promise.resolve();

/** Runs take turns, so that no report is sent twice. */
function sendWaiting(): Promise<void> {
  lastRun = lastRun.then(async () => {
    await useWaitingReports.load();
    for (let [next] = waitingReports(); next && isOnline(); [next] = waitingReports()) {
      if (!(await deliver(next))) return;
      useWaitingReports.setState({ waiting: waitingReports().filter((each) => each !== next) });
    }
  });
  return lastRun;
}

/** Saves the report, and sends it if the server can be reached. */
export async function sendReport(storyId: string, report: Report): Promise<ReportOutcome> {
  await useWaitingReports.load();
  const made = { storyId, report };
  const entry = waitingReports().find((each) => JSON.stringify(each) === JSON.stringify(made));
  if (!entry) {
    if (waitingReports().length >= MOST_WAITING) return 'full';
    useWaitingReports.setState({ waiting: [...waitingReports(), made] });
  }
  await sendWaiting();
  if (refused.has(entry ?? made)) return 'refused';
  return waitingReports().includes(entry ?? made) ? 'waiting' : 'sent';
}

/** Sends what is waiting: now, on reconnecting and on return to the app. Returns a way to stop. */
export function startSendingReports(): () => void {
  const send = (): void => void sendWaiting();
  const subscriptions = [onlineManager.subscribe((isBack) => isBack && send()), onForeground(send)];
  send();
  return () => subscriptions.forEach((stop) => stop());
}
