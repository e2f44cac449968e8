import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../../src/App';
import {createFixture} from './testDevice';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

// Longer than a menu's or a dialog's animation, shorter than the first sync retry.
const SETTLE_MS = 300;

// Fake timers advance only while a test waits, so nothing updates outside act().
beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const errors = console.error.mock.calls.map(([message]) => message);
  console.error.mockRestore();
  expect(errors).toEqual([]);
});

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs something that happens outside the app's screens, and lets them react. */
export async function runExternally(action) {
  await act(async () => action());
  await advanceTime();
}

export async function launchApp({services}) {
  render(<App services={services} initialMetrics={PHONE_METRICS} />);
  await advanceTime();
}

export async function launchFixture(options) {
  const fixture = await createFixture(options);
  await launchApp(fixture);
  return fixture;
}

export async function restartApp(device) {
  screen.unmount();
  AppState.addEventListener.mockClear();
  await launchApp(device);
}

export function returnToForeground() {
  return runExternally(() => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    );
  });
}

export async function pressElement(element) {
  await userEvent.press(element);
  await advanceTime();
}

/** Presses the control with this accessible name. */
export async function press(name, role = 'button') {
  await pressElement(await screen.findByRole(role, {name}));
}

/** Presses the row or card that shows `text`. */
export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export const openTab = name => press(name, 'tab');
export const chooseChip = name => press(name, 'radio');

export function getInput(label) {
  return screen.getByLabelText(label);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(getInput(label), text);
  }
  await advanceTime();
}

export async function chooseFromMenu(buttonName, itemName) {
  await press(buttonName);
  await press(itemName, 'menuitem');
}

export async function chooseDate(fieldLabel, text, mode = 'date') {
  await press(new RegExp(`^${fieldLabel}:`));
  await fillFields({[`Picked ${mode}`]: text});
  await press('OK');
}

/** Presses the action that a swipe reveals. The gesture itself is covered in Chromium. */
export function swipeToDelete(name) {
  return press(`Delete ${name}`);
}

export async function scrollToEnd(list) {
  fireEvent(list, 'endReached');
  await advanceTime();
}

export function expectText(...texts) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).toBeNull();
}

export function expectScreen(title) {
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
}

/** Returns the texts that match `pattern`, from top to bottom. */
export function listTexts(pattern) {
  return screen
    .queryAllByText(pattern)
    .map(element => element.children.join(''));
}

export async function openRecipe(name = 'Cedar amber jar') {
  await openTab('Recipes');
  await pressText(name);
}

export async function openRecipeForm(name) {
  await openRecipe(name);
  await press('Edit recipe');
}

export async function openBatchForm() {
  await openRecipe();
  await press('Save batch');
}

export async function openBatch(name = 'Cedar amber jar') {
  await openTab('Batches');
  await pressText(name);
}
