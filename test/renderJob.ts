import { screen } from '@testing-library/react-native';

import type { Job } from '../src/redux/api';
import type { Account } from './api/accounts';
import { renderApp } from './renderApp';

/** Renders the app and opens `job` as its link would for `account`. */
export async function renderJob(account: Account, job: Job) {
  const app = await renderApp({ account });
  await screen.findByRole('tab', { name: 'Home' });
  await app.openLink(`jobs/${job.id}`);
  return app;
}
