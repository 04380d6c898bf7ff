import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAlert } from '@dev/api/alerts';
import { SESSION_TOKEN } from '@dev/api/auth';
import { FakeApi } from '@dev/api/fake-api';
import { createHome } from '@dev/testing/create-home';
import { openLink } from '@dev/testing/open-link';
import { renderApp } from '@dev/testing/render-app';

function submitEmail(email = 'homeowner@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

async function openCodeScreen(api = new FakeApi()) {
  const app = await renderApp({ api, isSignedIn: false });
  submitEmail();
  await screen.findByText('Check your e-mail');
  return app;
}

test('an alert link opens its alert after sign-in', async () => {
  const { api, locationId } = createHome();
  const alert = buildAlert(locationId);
  api.state.alerts = [alert];
  await renderApp({ api, isSignedIn: false });
  openLink(`trellis://alert/${locationId}/${alert.id}`);

  submitEmail();
  await enterCode('004271');

  expect(await screen.findByRole('button', { name: 'Mark resolved' })).toBeOnTheScreen();
});

describe('e-mail', () => {
  test('is trimmed and sent in lower case', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    submitEmail(' Homeowner@Example.com ');

    await screen.findByText('homeowner@example.com');
    expect(api.getRequests('POST /auth/code')[0]?.body).toEqual({ email: 'homeowner@example.com' });
  });

  test('is not sent when it has no domain', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    submitEmail('homeowner@');

    expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  test('is kept when the mail cannot be sent', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.refuse('POST /auth/code', 502, { code: 'mail_failed' });

    submitEmail();

    expect(await screen.findByText(/couldn’t send the e-mail/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('homeowner@example.com');
  });

  test('cannot be sent offline', async () => {
    const { networkStatus } = await renderApp({ isSignedIn: false });

    act(() => networkStatus.setConnection('offline'));

    expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  test('leads to the earlier code when a new one is rate limited', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.refuse('POST /auth/code', 429, { code: 'rate_limited' }, { 'Retry-After': '20' });

    submitEmail();
    fireEvent.press(await screen.findByRole('button', { name: 'I already have a code' }));

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('code', () => {
  test('signs in when pasted with spaces and leading zeros', async () => {
    const { api } = await openCodeScreen();

    await enterCode(' 004 271 ');

    await screen.findByText('No network yet');
    expect(api.getRequests('POST /auth/verify').map(({ body }) => body)).toEqual([
      { email: 'homeowner@example.com', code: '004271' },
    ]);
    expect(api.getRequests('GET /locations')[0]?.authorization).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test.each([
    [2, 'That code isn’t right. 2 tries left.'],
    [1, 'That code isn’t right. 1 try left.'],
    [0, 'That code isn’t right, and there are no tries left. Send a new code.'],
  ])('is refused with %i tries left', async (attemptsLeft, message) => {
    const { api } = await openCodeScreen();
    api.refuse('POST /auth/verify', 400, { code: 'code_incorrect', attemptsLeft });

    await enterCode('048213');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  test('replaces a refused one when pasted after it', async () => {
    const { api } = await openCodeScreen();
    api.refuse('POST /auth/verify', 400, { code: 'code_expired' });
    await enterCode('111111');
    await screen.findByText(/no longer works/);
    api.restore('POST /auth/verify');

    await enterCode('111111222222');

    await screen.findByText('No network yet');
    expect(api.getRequests('POST /auth/verify')[1]?.body).toMatchObject({ code: '222222' });
  });

  test('can be sent again after a network failure', async () => {
    const { api } = await openCodeScreen();
    api.fail('POST /auth/verify');
    await enterCode('004271');
    await screen.findByText(/Couldn’t reach Trellis/);
    api.restore('POST /auth/verify');

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('No network yet')).toBeOnTheScreen();
  });

  test('cannot be requested again during the wait', async () => {
    await openCodeScreen();

    expect(screen.getByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('can be requested again after the wait', async () => {
    const api = new FakeApi();
    api.override('POST /auth/code', () => ({ resendAfterSeconds: 1 }));
    await openCodeScreen(api);

    fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

    await waitFor(() => expect(api.getRequests('POST /auth/code')).toHaveLength(2));
  });
});
