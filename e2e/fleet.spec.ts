import { createAccount, generatePhone, getLatestCode } from '../test/api/accounts';
import { requestRide } from '../test/api/jobs';
import { expect, test } from './fixtures';

test("an operator sets up a fleet and sees an invited driver's first trip", async ({ openApp }) => {
  const driverPhone = generatePhone();
  const operator = await openApp({ account: await createAccount({ name: 'Valeria Gómez' }) });
  const driver = await openApp();

  await test.step('the operator registers a fleet', async () => {
    await operator.getByRole('tab', { name: 'Profile' }).click();
    await operator.getByRole('button', { name: 'Switch role' }).click();
    await operator.getByRole('button', { name: 'Register a fleet' }).click();
    await operator.getByRole('textbox', { name: 'Fleet name' }).fill('Rambla Cars');
    await operator.getByRole('button', { name: 'Register fleet' }).click();
    await expect(operator.getByText('Add your first vehicle')).toBeVisible();
  });

  await test.step('the operator adds a vehicle and invites a phone', async () => {
    await operator.getByRole('button', { name: 'Add vehicle' }).click();
    await operator.getByRole('textbox', { name: 'Plate' }).fill('sbt 4821');
    await operator.getByRole('textbox', { name: 'Make' }).fill('Toyota');
    await operator.getByRole('textbox', { name: 'Model' }).fill('Corolla');
    await operator.getByRole('button', { name: 'Save vehicle' }).click();
    await operator.getByRole('tab', { name: 'Drivers' }).click();
    await expect(operator.getByText('Invite your first driver')).toBeVisible();
    await operator.getByRole('button', { name: 'Invite driver' }).click();
    await operator.getByRole('textbox', { name: "Driver's phone number" }).fill(driverPhone);
    await operator.getByRole('button', { name: 'Send invite' }).click();
    await expect(operator.getByText("Hasn't joined yet")).toBeVisible();
  });

  await test.step('the driver signs in with that phone', async () => {
    await driver.getByRole('textbox', { name: 'Phone number' }).fill(driverPhone);
    await driver.getByRole('button', { name: 'Send code' }).click();
    const codeField = driver.getByRole('textbox', { name: 'code' });
    await expect(codeField).toBeAttached();
    await codeField.fill(await getLatestCode(driverPhone));
    await driver.getByRole('textbox', { name: 'name' }).fill('Bruno Acosta');
    await driver.getByRole('button', { name: "Let's go" }).click();
    await driver.getByRole('tab', { name: 'Profile' }).click();
    await driver.getByRole('button', { name: 'Switch role' }).click();
    await driver.getByRole('button', { name: 'Driver', exact: true }).click();
    await expect(driver.getByText('You need a car for rides')).toBeVisible();
  });

  await test.step('the operator assigns the vehicle', async () => {
    await operator.getByRole('button', { name: 'No fleet vehicle' }).click();
    await operator.getByRole('button', { name: 'Assign vehicle' }).click();
    await operator.getByRole('button', { name: 'Toyota Corolla, SBT 4821' }).click();
    await expect(driver.getByRole('button', { name: /^Toyota Corolla/ })).toBeVisible();
  });

  await test.step('the driver completes a ride', async () => {
    await driver.getByRole('button', { name: 'Go online' }).click();
    await expect(driver.getByText('Looking for rides')).toBeVisible();
    await requestRide(await createAccount());
    for (const name of ['Accept', 'Arrived', 'Start ride', 'Complete ride']) {
      await driver.getByRole('button', { name, exact: true }).click();
    }
    await expect(driver.getByRole('heading', { name: 'Ride completed' })).toBeVisible();
  });

  await test.step('the console shows the trip and its fare', async () => {
    await operator.getByRole('button', { name: 'View trips' }).click();
    await expect(operator.getByRole('button', { name: 'Rosedal del Prado' })).toContainText('$122');
    await operator.getByRole('tab', { name: 'Earnings' }).click();
    await expect(
      operator.getByRole('button', { name: 'Bruno Acosta, $122, 1 trip' }),
    ).toBeVisible();
  });
});
