import { useProfile } from '@/lib/data/profile';

const KEPT_REPORTS = 50;
const STANDARD_ERRORS = [TypeError, RangeError, ReferenceError, SyntaxError];

/** Holds no free text, so no input can travel in it. */
export interface CrashReport {
  at: string;
  source: 'render' | 'uncaught';
  errorType: string;
  /** The line and column of each stack frame in the app's bundle. */
  frames: string[];
}

export interface CrashSink {
  write(report: CrashReport): void;
}

class MemoryCrashSink implements CrashSink {
  reports: CrashReport[] = [];

  write(report: CrashReport): void {
    this.reports = [...this.reports, report].slice(-KEPT_REPORTS);
  }
}

/** No crash service is configured, so reports stay in memory. */
export const crashSink = new MemoryCrashSink();

export function reportCrash(error: unknown, source: CrashReport['source']): void {
  if (!useProfile.getState().settings.crashReports) return;

  // A stack opens with the message, which may quote an input and even look like a frame.
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  crashSink.write({
    at: new Date().toISOString(),
    source,
    errorType: (STANDARD_ERRORS.find((type) => error instanceof type) ?? Error).name,
    frames: stack.match(/\d+:\d+(?=\)?$)/gm) ?? [],
  });
}
