import './native';
import { media } from '~/device/media';
import { isIos, phone } from './native/phone';
import { ExponentImagePicker } from './native/pickers';

test('a denial persisted before launch is final only on iOS', async () => {
  phone.answers.camera = { status: 'denied', refusals: 2 };

  expect(await media.permission('camera')).toBe(isIos ? 'denied' : 'undecided');
});

test('a denial is final once a request has confirmed it', async () => {
  phone.answers.microphone = { status: 'denied', refusals: 2 };

  await media.requestPermission('microphone');

  expect(await media.permission('microphone')).toBe('denied');
});

test('a granted permission is not requested again', async () => {
  phone.answers.camera = { status: 'granted' };
  const nativeRequest = jest.spyOn(
    ExponentImagePicker,
    'requestCameraPermissionsAsync'
  );

  expect(await media.requestPermission('camera')).toBe('granted');
  expect(nativeRequest).not.toHaveBeenCalled();
});
