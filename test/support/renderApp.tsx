import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { App } from '../../App';
import { createAppServices } from '../fakes/appServices';
import { EVENING } from './families';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const SETTLE_DURATION_MS = 100;

/** Lets queued writes, navigation and one-frame delays finish. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function runInApp(runAction) {
  await act(async () => void runAction());
  await advanceTime();
}

async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/** `time` is local to `timeZone`. `prepareServices` runs before the launch. */
export async function renderApp({ time = EVENING, timeZone, prepareServices, ...options } = {}) {
  if (timeZone) setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(time) });
  const services = await createAppServices(options);
  await prepareServices?.(services);
  await launchApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

export async function resumeApp(services, time = new Date()) {
  jest.setSystemTime(new Date(time));
  await runInApp(services.lifecycle.fireForeground);
}

/** An open dialog covers the screen, so only its controls can be reached. */
function getTopLayer() {
  const dialog = screen.queryByTestId('dialog');
  return dialog ? within(dialog) : screen;
}

export const getButton = (name) => getTopLayer().getByRole('button', { name });
export const queryButton = (name) => getTopLayer().queryByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });
export const getCheckbox = (name) => screen.getByRole('checkbox', { name });
export const queryTab = (name) => screen.queryByRole(TAB_ROLE, { name });

export const tapCounter = { count: 0 };

async function tapElement(element) {
  tapCounter.count += 1;
  await userEvent.press(element);
  await advanceTime();
}

export const press = (name) => tapElement(getButton(name));
export const pressFirst = (name) => tapElement(screen.getAllByRole('button', { name })[0]);
export const toggle = (name) => tapElement(getCheckbox(name));
export const choose = (name) => tapElement(screen.getByRole('radio', { name }));
export const openTab = (name) => tapElement(screen.getByRole(TAB_ROLE, { name }));

export async function enterText(label, text) {
  await runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Two presses with no render between them. */
export async function doubleTap(name) {
  const button = getButton(name);
  await runInApp(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Android's back button, or the iOS swipe on a screen that prevents its own removal. */
export async function goBackNatively() {
  await runInApp(() => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      const topScreen = screen.UNSAFE_root.findAll(
        (node) => node.type === 'RNSScreen' && node.props.onNativeDismissCancelled,
      ).at(-1);
      topScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
    }
  });
}

/** From Today: toggles `titles` in Review and finishes, which leaves the result on screen. */
export async function finishReview(...titles) {
  await press('Evening review');
  for (const title of titles) await toggle(title);
  await press('Finish review');
}

/** From Today back to Today. */
export async function completeReview(...titles) {
  await finishReview(...titles);
  await press('Done');
}
