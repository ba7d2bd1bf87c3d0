import { changeSettings } from '@/lib/data/profile';
import { freshInstall } from '@/test-support/fresh-data';

import { crashSink, reportCrash } from './reports';

beforeEach(() => {
  freshInstall();
  crashSink.reports = [];
});

test('by default nothing is recorded', () => {
  reportCrash(new Error('boom'), 'render');
  expect(crashSink.reports).toEqual([]);
});

test('a report carries no input, not even one inside the error', async () => {
  await changeSettings({ crashReports: true });
  const error = new TypeError('bad note "secret"\n    at tee time 98765:43210');
  error.name = 'secret';
  reportCrash(error, 'render');
  reportCrash('secret', 'uncaught');

  expect(crashSink.reports).toMatchObject([
    { errorType: 'TypeError' },
    { errorType: 'Error', frames: [] },
  ]);
  expect(crashSink.reports[0].frames.length).toBeGreaterThan(0);
  expect(JSON.stringify(crashSink.reports)).not.toMatch(/secret|98765/);
});
