import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Overlays, useToast } from '~/common/ui';

const HIDE_ANIMATION_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function ToastTrigger({ tone }) {
  const showToast = useToast();
  return <Text onPress={() => showToast('Message', tone)}>Trigger</Text>;
}

test.each([
  { tone: 'success', displayMs: 100, expectedCount: 0 },
  { tone: 'danger', displayMs: 100, expectedCount: 1 },
  { tone: 'danger', displayMs: 2000, expectedCount: 0 }
])(
  'a touch $displayMs ms after a $tone toast leaves $expectedCount visible',
  async ({ tone, displayMs, expectedCount }) => {
    render(<ToastTrigger tone={tone} />, { wrapper: Overlays });
    const trigger = screen.getByText('Trigger');
    fireEvent.press(trigger);
    await advanceTime(displayMs);
    expect(screen.getByText('Message')).toBeOnTheScreen();

    fireEvent(trigger, 'startShouldSetResponderCapture');
    await advanceTime(HIDE_ANIMATION_MS);

    expect(screen.queryAllByText('Message')).toHaveLength(expectedCount);
  }
);
