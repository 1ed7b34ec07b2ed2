import './native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '~/common/theme';
import { files } from '~/device/files';
import { media } from '~/device/media';
import { deviceViews } from '~/device/views';
import { isSwept } from '../contracts/pickers';
import { owner } from './native/owner';
import { isIos, phone } from './native/phone';

const { Camera, DateTimePicker, Video, capture } = deviceViews;

describe('the camera', () => {
  const open = (changes = {}) => {
    const props = {
      ref: createRef(),
      facing: 'back',
      mode: 'photo',
      muted: true,
      onReady: jest.fn(),
      onError: jest.fn(),
      ...changes
    };
    render(<Camera {...props} />);
    return props;
  };

  test('reports that it cannot start', () => {
    expect(open().onError).toHaveBeenCalledTimes(1);
  });

  test('takes a photo once it is ready', async () => {
    await media.requestPermission('camera');
    const props = open();
    expect(props.onReady).toHaveBeenCalledTimes(1);
    const photo = await props.ref.current.takePhoto();
    expect([photo.kind, await files.size(photo.uri)]).toEqual(['photo', 10]);
    expect(await isSwept(files, photo.uri)).toBe(true);
  });

  test('films without the microphone, and within the size limit', async () => {
    await media.requestPermission('camera');
    const { current: camera } = open({ mode: 'video' }).ref;
    const filming = camera.recordVideo(100_000);
    camera.stopVideo();
    const { uri, mime } = await filming;
    expect(mime).toBe(isIos ? 'video/quicktime' : 'video/mp4');
    expect(await files.size(uri)).toBeLessThanOrEqual(100_000);
  });
});

test('a video plays inside the app only, and is released with its view', () => {
  const onError = jest.fn();
  render(<Video uri="file:///a.mp4" label="Video" onError={onError} />);
  const player = phone.videoPlayer;
  expect(player.source).toEqual({ uri: 'file:///a.mp4' });
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('video').props).toMatchObject({
    fullscreenOptions: { enable: false },
    allowsPictureInPicture: false
  });
  player.emit('statusChange', { status: 'error' });
  expect(onError).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(player.release).toHaveBeenCalled();
});

test('a captured view is written only where launch sweeps', async () => {
  const uri = await capture(1);
  expect(NativeModules.RNViewShot.captureRef.mock.lastCall).toMatchObject([
    1,
    { format: 'jpg', result: 'base64' }
  ]);
  expect(await files.size(uri)).toBe(6);
  expect(await isSwept(files, uri)).toBe(true);
});

describe('the date and time picker', () => {
  const value = new Date(2030, 0, 31, 9, 30);
  const renderPicker = (mode, extraProps = {}) => {
    const onChange = jest.fn();
    render(
      <DateTimePicker
        {...{ mode, value, onChange, ...extraProps }}
        label="Opens"
        text="Soon"
      />
    );
    return onChange;
  };
  const openDialog = () =>
    act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Opens, Soon' }))
    );

  async function pick(date) {
    if (isIos) {
      const event = { nativeEvent: { timestamp: +date } };
      return fireEvent(screen.getByLabelText('Opens'), 'change', event);
    }
    await openDialog();
    await act(async () => phone.dialog.pick(date));
  }

  test.each([
    ['date', new Date(2032, 1, 29, 9, 30)],
    ['time', new Date(2030, 0, 31, 18, 5)]
  ])('changes only the %s', async (mode, expected) => {
    const onChange = renderPicker(mode);
    await pick(new Date(2032, 1, 29, 18, 5, 44));
    expect(onChange.mock.calls).toEqual([[expected]]);
  });

  if (isIos) {
    test('with commitOnDismiss, reports only the final value', async () => {
      const onChange = renderPicker('date', { commitOnDismiss: true });
      await pick(new Date(2030, 2, 31));
      await pick(new Date(2029, 2, 31));

      fireEvent(screen.getByLabelText('Opens'), 'pickerDismiss');

      expect(onChange.mock.calls).toEqual([[new Date(2029, 2, 31, 9, 30)]]);
    });

    test.each([
      ['light', LIGHT_THEME, '#A84D08'],
      ['dark', DARK_THEME, '#F5A524']
    ])('is amber in the %s theme', (themeVariant, theme, accentColor) => {
      render(
        <ThemeContext value={theme}>
          <DateTimePicker mode="date" value={value} label="Opens" />
        </ThemeContext>
      );
      expect(screen.getByLabelText('Opens').props).toMatchObject({
        themeVariant,
        accentColor
      });
    });
  } else {
    test.each([
      ['the owner leaves', () => owner.leave()],
      ['its screen closes', () => screen.unmount()]
    ])('closes its dialog when %s', async (_, close) => {
      const onChange = renderPicker('date');
      await openDialog();
      expect(phone.dialog.mode).toBe('date');
      await act(async () => close());
      expect([phone.dialog, onChange.mock.calls]).toEqual([null, []]);
    });
  }
});
