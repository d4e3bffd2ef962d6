import { screen, waitFor } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '../../src/i18n';
import { addOnlineFleetMember, completeRideAndGoOffline } from '../api/fleets';
import { createFleetOwner } from '../api/roles';
import { registerCleanup } from '../cleanups';
import type { FakeAdapters } from '../fakes/fakeAdapters';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

/** Opens `tab` for a fleet whose two members each completed one ride today. */
async function renderReport(tab: 'Trips' | 'Earnings') {
  const owner = await createFleetOwner();
  await completeRideAndGoOffline(await addOnlineFleetMember(owner, 'Camila Suárez', 'SAA 1111'));
  await completeRideAndGoOffline(await addOnlineFleetMember(owner, 'Bruno Acosta', 'SBB 2222'));
  const { fakes } = await renderApp({ account: owner, role: 'fleet' });
  await pressControl('tab', tab);
  return { fakes, owner };
}

function waitForTripCount(expectedCount: number) {
  return waitFor(() =>
    expect(screen.queryAllByText('Rosedal del Prado').length).toBe(expectedCount),
  );
}

async function exportCsv({ sharing }: FakeAdapters) {
  await pressButton('Export CSV');
  await waitFor(() => expect(sharing.shareCsv).toHaveBeenCalledTimes(1));
  const [fileName, csv] = sharing.shareCsv.mock.lastCall ?? [];
  return { fileName, csv };
}

async function filterByDriver(name: string) {
  await pressButton(/^All drivers/);
  await pressControl('radio', name);
}

describe('Trips', () => {
  it('filters by driver', async () => {
    await renderReport('Trips');
    await waitForTripCount(2);

    await filterByDriver('Bruno Acosta');

    await waitForTripCount(1);
    expect(screen.queryByText(/Camila/)).not.toBeOnTheScreen();
  });

  it('filters by a custom date range', async () => {
    await renderReport('Trips');

    await pressControl('radio', 'Custom');
    await pressButton(/^Last day/);
    await fillField('Date', addCalendarDays(getToday(), -1));
    await pressButton('Done');
    await pressButton('Show these dates');

    expect(await screen.findByText('No trips in this period')).toBeOnTheScreen();
  });

  it('shows a trip that was completed while another tab was open', async () => {
    const { owner } = await renderReport('Trips');
    await waitForTripCount(2);
    await pressControl('tab', 'Vehicles');
    await completeRideAndGoOffline(await addOnlineFleetMember(owner, 'Nico Pereira', 'SCC 3333'));

    await pressControl('tab', 'Trips');

    expect(await screen.findByText('$366 · 3 trips')).toBeOnTheScreen();
    await waitForTripCount(3);
  });

  it('shares the filtered trips as CSV', async () => {
    const { fakes } = await renderReport('Trips');
    await filterByDriver('Bruno Acosta');
    await waitForTripCount(1);

    const { csv } = await exportCsv(fakes);

    expect(csv).toContain('SBB 2222');
    expect(csv).not.toContain('SAA 1111');
  });
});

describe('Earnings', () => {
  it('totals the fares by day and by driver', async () => {
    await renderReport('Earnings');

    expect(await screen.findByRole('button', { name: /^\d+ \w+, \$244$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Camila Suárez, $122, 1 trip' })).toBeOnTheScreen();
  });

  it("uses the server's date for Today when the phone's clock is a day behind", async () => {
    const getRealTime = Date.now;
    const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - 86_400_000);
    registerCleanup(() => clockSpy.mockRestore());
    await renderReport('Earnings');

    await pressControl('radio', 'Today');

    expect(await screen.findByText('2 trips · $122 average')).toBeOnTheScreen();
  });

  it("opens a driver's trips for the same period", async () => {
    await renderReport('Earnings');
    await pressControl('radio', '30 days');

    await pressButton('Camila Suárez, $122, 1 trip');

    await waitForTripCount(1);
    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  it('shares a CSV file that is named after the period', async () => {
    const { fakes } = await renderReport('Earnings');
    await pressControl('radio', 'Today');

    const { fileName, csv } = await exportCsv(fakes);

    expect(fileName).toBe(`earnings_${getToday()}_${getToday()}.csv`);
    expect(csv).toMatch(/Camila Suárez,1,122/);
  });
});
