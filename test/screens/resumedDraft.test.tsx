import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPhone, DAY, START } from '../support/phone';
import { press, renderApp } from '../support/renderApp';

const ELAPSED_MS = 6 * DAY;

async function startWeeklyReflection() {
  const phone = createPhone();
  renderApp(phone);
  await press('Create', 'tab');
  await press(/^Weekly Reflection/);
  fireEvent.changeText(await screen.findByLabelText('Letter'), 'A good week');
  return phone;
}

/** Relaunches `ELAPSED_MS` later and returns the unlock time in the form. */
async function getUnlockAtAfterResume(phone) {
  await screen.findByText('Saved');
  screen.unmount();
  phone.pass(ELAPSED_MS);
  renderApp(phone);
  await press('Create', 'tab');
  await press('Resume draft');
  const picker = await screen.findByLabelText('Unlock date');
  return picker.props.value.getTime();
}

test('a template delay restarts when the draft is resumed', async () => {
  const phone = await startWeeklyReflection();

  expect(await getUnlockAtAfterResume(phone)).toBe(
    START + ELAPSED_MS + 7 * DAY
  );
});

test('a selected preset replaces the template delay', async () => {
  const phone = await startWeeklyReflection();

  await press('1 year', 'radio');

  expect(await getUnlockAtAfterResume(phone)).toBe(
    START + ELAPSED_MS + 365 * DAY
  );
});

test('a picked date is unchanged when the draft is resumed', async () => {
  const phone = await startWeeklyReflection();
  const pickedAt = START + 100 * DAY;

  await act(async () =>
    screen.getByLabelText('Unlock date').props.onChange(new Date(pickedAt))
  );

  expect(await getUnlockAtAfterResume(phone)).toBe(pickedAt);
});
