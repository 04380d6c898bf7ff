import { expect, test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { openDevice } from '../support/navigation';

test('pausing is disabled while the gateway is unplugged', async ({
  page,
  control,
  home,
  openHome,
}) => {
  await openHome(home);
  await openDevice(page, 'iPad');
  const pauseButton = page.getByRole('button', { name: 'Pause internet' });

  await takeHomeOffline(control, home);
  await expect(pauseButton).toBeDisabled();

  await control.setPower(home.gateway, true);
  await expect(pauseButton).toBeEnabled();
});
