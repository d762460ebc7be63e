import { api, createClient } from '@league/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import { devicePorts } from '@league/app/adapters/index.ts';
import { createApp } from '@league/app/createApp.tsx';
import '@league/app/index.ts';
import { showToast } from '@league/app/ui/Toasts.tsx';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-screen-capture');
jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => true,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
configure({ asyncUtilTimeout: 60_000 });
// The cache's timers run for weeks, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

const [[ProductionApp]] = registerRootComponent.mock.calls;
const baseUrl = process.env.EXPO_PUBLIC_API_URL;
const {
  players: [asha],
  password,
  matchId,
  inviteCode,
} = JSON.parse(process.env.CLUBS)[Platform.OS];
const call = createClient({ baseUrl, getToken: () => asha.token });

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function launch() {
  const App = createApp(baseUrl, devicePorts);
  await render(<App />);
}

async function signIn() {
  await tap('Sign in');
  await fireEvent.changeText(await screen.findByLabelText('Email'), asha.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await tap('Sign in');
}

// A real server answers in its own time, outside `act`.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => devicePorts.secureStorage.removeItem('session'));

test('the production entry signs a player in, and their result reaches the server', async () => {
  await render(<ProductionApp />);
  await signIn();
  await tap('Enter score: v Ben');
  for (const game of ['11–7', '11–5', '11–9']) await tap(`You won ${game}`);
  await tap('Submit: you won 3–0');

  await waitFor(async () => {
    const { match } = await call(api.getMatch, { id: matchId });
    expect(match).toMatchObject({
      status: 'awaitingConfirmation',
      result: { winner: match.mySide },
    });
  });
  await waitFor(() => expect(screen.queryAllByText(/Pending upload/).length).toBe(0));
});

test('an invite link that launches the app is waiting after sign-in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`https://league.example.com/join/${inviteCode}`);
  await launch();
  await signIn();
  expect(await screen.findByText('Your invite')).toBeVisible();
});

test('the lock blanks the app switcher, and holds when a reinstall keeps the keychain', async () => {
  await launch();
  await signIn();
  await tap('Profile', 'tab');
  await fireEvent(await screen.findByLabelText('Biometric lock'), 'valueChange', true);
  const blank =
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync;
  await waitFor(() => expect(blank).toHaveBeenCalled());

  await screen.unmount();
  await AsyncStorage.clear();
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await launch();
  expect(await screen.findByText('2 tries left')).toBeVisible();
  const clubName = await screen.findByText('Riverside Rackets', { includeHiddenElements: true });
  expect(clubName).not.toBeVisible();
  expect(screen.queryByText('Riverside Rackets')).toBeNull();
  await act(() => showToast('Ben confirmed'));
  expect(screen.queryByText('Ben confirmed')).toBeNull();

  await tap('Unlock');
  expect(await screen.findByText('Riverside Rackets')).toBeVisible();
});
