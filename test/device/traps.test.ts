// What the adapters must do beyond their contracts, because of how the phones'
// libraries behave.
import './native';
import fs from 'node:fs';
import { inspectMedia } from '~/app/lib/media/intake';
import { createDeviceServices } from '~/device/services';
import { until, writeText } from '../contracts/support';
import { interruptAudio, isSounding, resumeAudio } from './native/audio';
import { ExpoNotificationsHandlerModule } from './native/notifications';
import { owner } from './native/owner';
import { filesBelow, folders, isIos, phone, put, uriOf } from './native/phone';
import { ExponentImagePicker } from './native/pickers';
import { ExpoHaptics, ExpoLocalAuthentication } from './native/system';

const services = createDeviceServices();
const { files, media, notifier, recorder, sharing, system } = services;

test('the key can follow its owner to a new iPhone', async () => {
  await services.keystore.write('id', new Uint8Array(32));
  const [{ options }] = phone.keychain.values();
  expect(options).toEqual({ keychainAccessible: 5 });
});

test('leftovers cover every folder of plain files, and nothing else', async () => {
  const kept = [`${folders.documents}/media/a`, `${folders.cache}/font.ttf`];
  const plain = [
    'ImagePicker',
    'Camera',
    'ExpoAudio',
    'Audio',
    'DocumentPicker'
  ]
    .map(name => `${folders.cache}/${name}/a`)
    .concat(
      isIos
        ? [`${folders.tmp}/ReactNative/a`, `${folders.tmp}/my 100%.mov`]
        : []
    );
  for (const path of [...kept, ...plain]) put(path, 'x');
  for (const uri of await files.leftovers()) await files.remove(uri);
  expect(filesBelow(folders.app).sort()).toEqual(kept.sort());
});

describe('the system', () => {
  test('follows a change of region and zone', () => {
    phone.languages = ['es-ES', 'en-GB'];
    phone.calendar = {
      firstWeekday: 2,
      uses24hourClock: true,
      timeZone: 'Europe/Madrid'
    };
    expect(system.region()).toEqual({
      languages: ['es-ES', 'en-GB'],
      weekStartsOn: 1,
      uses24HourClock: true
    });
    expect(services.clock.timeZone()).toBe('Europe/Madrid');
  });

  test("speaks the owner's best language in its dialogs", async () => {
    phone.languages = ['ca-ES', 'es-ES'];
    await services.biometrics.authenticate('Desbloquear');
    expect(ExpoLocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith({
      promptMessage: 'Desbloquear',
      cancelLabel: 'Cancelar'
    });
    await notifier.requestPermission();
    expect([...phone.channels.values()].map(({ name }) => name)).toEqual(
      isIos ? [] : ['Avisos de apertura y recordatorios']
    );
  });

  test('a hold that ends twice does not end another', () => {
    const [first, second] = [system.shieldScreen(), system.shieldScreen()];
    first();
    first();
    expect(phone.shielded).toBe(true);
    second();
    expect(phone.shielded).toBe(false);
  });

  test('only Android has a page for exact alarms', async () => {
    await system.openSettings('exactAlarms');
    expect(phone.settingsPage).toBe(isIos ? 'app' : 'exactAlarms');
  });

  test('sealing and opening feel different', () => {
    system.haptic('seal');
    system.haptic('reveal');
    expect(ExpoHaptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(ExpoHaptics.notificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe('an alert', () => {
  const fireAt = Date.UTC(2090, 0, 1, 0, 0, 0, 400);
  beforeEach(async () => {
    await notifier.requestPermission();
    await notifier.schedule('a', fireAt, 'Ready');
  });

  test("never fires early, and uses the app's channel", () => {
    const alert = phone.alerts.get('a');
    expect(alert.fireAt).toBe(fireAt + 600);
    expect(phone.channels.has(alert.trigger.channelId)).toBe(!isIos);
  });

  test('shows while the app is open', async () => {
    const { handleNotificationAsync } = ExpoNotificationsHandlerModule;
    const notification = { request: phone.alerts.get('a') };
    ExpoNotificationsHandlerModule.emit('onHandleNotification', {
      id: 'a',
      notification
    });
    await until(() => handleNotificationAsync.mock.lastCall);
    expect(handleNotificationAsync.mock.lastCall).toMatchObject([
      'a',
      { shouldShowBanner: true, shouldShowList: true }
    ]);
  });

  test('is reported once when its tap is both stored and sent', async () => {
    owner.wait(fireAt);
    const taps = [];
    const sending = owner.tapAlert('a');
    const stop = notifier.onTap(id => taps.push(id));
    await sending;
    stop();
    expect([taps, phone.lastResponse]).toEqual([['a'], null]);
  });
});

describe('picking', () => {
  const VIDEO = { mime: 'video/mp4', content: 'a video', milliseconds: 12_400 };

  test('gives portable media, and leaves no second plain copy', async () => {
    owner.choose([VIDEO]);
    const [video] = await media.pick('photosAndVideos');
    expect(video.durationSec).toBe(12);
    expect(filesBelow(folders.app).map(uriOf)).toEqual([video.uri]);
    expect(
      ExponentImagePicker.launchImageLibraryAsync.mock.lastCall
    ).toMatchObject([
      { preferredAssetRepresentationMode: 'compatible', videoExportPreset: 8 }
    ]);
  });

  test('twice at once picks once', async () => {
    owner.choose([VIDEO]);
    const picks = await Promise.all(
      [1, 2].map(() => media.pick('photosAndVideos'))
    );
    expect(picks.flat()).toHaveLength(1);
    expect(await files.size(picks[0][0].uri)).toBe(7);
  });

  test('an item of unknown type is refused, and its original stays', async () => {
    owner.choose([{ mime: 'unknown/unknown', content: 'a poem' }]);
    const [item] = await media.pick('photosAndVideos');
    await expect(inspectMedia(files, item)).rejects.toThrow('notAPicture');
    await files.remove(item.uri);
    expect(filesBelow(folders.app)).toEqual([]);
    expect(filesBelow(folders.outside)).toHaveLength(1);
  });

  test('an item that cannot be read is refused, and the rest arrives', async () => {
    owner.choose([{ mime: 'unknown/unknown' }, VIDEO]);
    const [item, video] = await media.pick('photosAndVideos');
    await expect(inspectMedia(files, item)).rejects.toThrow('fileVanished');
    expect(await files.size(video.uri)).toBe(7);
  });

  test("a project's interrupted photo never reaches a capsule", async () => {
    const PHOTO = { mime: 'image/jpeg', content: 'a photo' };
    await media.pick('onePhoto');
    phone.pendingPicks = [PHOTO];
    expect(await media.interruptedPick()).toEqual([]);
    expect(filesBelow(folders.app)).toEqual([]);

    await media.pick('photosAndVideos');
    phone.pendingPicks = [PHOTO];
    expect(await media.interruptedPick()).toHaveLength(1);
  });

  test('survives the app being destroyed meanwhile', async () => {
    phone.pendingPicks = [VIDEO];
    expect(await media.interruptedPick()).toMatchObject([{ kind: 'video' }]);
    expect(await media.interruptedPick()).toEqual([]);
  });

  test('the copy that only Android needs can be cancelled, and leaves nothing', async () => {
    owner.choose([{ name: 'backup', content: 'a backup' }]);
    const controller = new AbortController();
    const result = await sharing
      .pickFile(copy => {
        const copying = copy({ signal: controller.signal });
        controller.abort();
        return copying;
      })
      .then(files.size, ({ code }) => code);
    expect(result).toBe(isIos ? 8 : 'cancelled');
    // A second copy ends after the first, which the library cannot stop.
    await files.remove(await sharing.pickFile());
    expect(filesBelow(folders.cache)).toEqual([]);
  });

  test('a file is refused on a full disk, unless iOS has copied it', async () => {
    owner.choose([{ name: 'backup', content: 'a backup' }]);
    owner.leaveFree(7);
    const result = await sharing
      .pickFile()
      .then(files.size, ({ code }) => code);
    expect(result).toBe(isIos ? 8 : 'noSpace');
  });
});

test('saving never replaces a file in the folder', async () => {
  put(`${folders.outside}/Copia-año.amberpost`, 'older');
  await sharing.saveToFolder(
    await writeText(files, `${files.cache}/Copia-año.amberpost`, 'newer')
  );
  expect(owner.received()).toEqual([
    { name: 'Copia-año-2.amberpost', content: 'newer' },
    { name: 'Copia-año.amberpost', content: 'older' }
  ]);
});

test('a folder that fills up keeps no part of the file, and all else', async () => {
  put(`${folders.outside}/Copia.amberpost`, 'old');
  const uri = await writeText(files, `${files.cache}/Copia.amberpost`, 'newer');
  owner.leaveFree(2);
  const failure = await sharing.saveToFolder(uri).catch(({ code }) => code);
  expect(owner.received()).toEqual([
    { name: 'Copia.amberpost', content: 'old' }
  ]);
  expect(failure).toBe('noSpace');
});

describe('sound', () => {
  const INTERRUPTIONS = [
    ['a call', interruptAudio, resumeAudio],
    ['leaving the app', owner.leave, owner.comeBack]
  ];
  afterEach(() => expect([...phone.recorders, ...phone.players]).toEqual([]));

  test.each(INTERRUPTIONS)(
    '%s ends a recording and keeps it',
    async (_, begin, end) => {
      await media.requestPermission('microphone');
      const heard = [];
      const { finished } = await recorder.start(600, status =>
        heard.push(status)
      );
      await until(() => heard.at(-1)?.seconds >= 0.4);
      begin();
      const { uri } = await finished;
      end();
      expect(isSounding()).toBe(false);
      expect(
        Number(fs.readFileSync(uri.replace('file://', '')))
      ).toBeGreaterThan(0);
      expect(heard[0].level).toBe(0.5);
      expect(phone.audioMode.allowsRecording).toBeFalsy();
    }
  );

  test.each(INTERRUPTIONS)(
    'after %s a note waits where it was',
    async (_, begin, end) => {
      let status;
      const playback = services.voicePlayer.load(
        put(`${folders.cache}/note.m4a`, '600'),
        update => (status = update)
      );
      playback.seek(100);
      playback.play();
      await until(() => status.playing);
      begin();
      end();
      expect([isSounding(), status.playing]).toEqual([false, false]);
      playback.play();
      await until(() => status.playing);
      expect(status.seconds).toBeGreaterThan(100);
      playback.release();
    }
  );

  test('a recording stopped at once runs on until it holds sound', async () => {
    await media.requestPermission('microphone');
    const { stop, finished } = await recorder.start(600, () => {});
    stop();
    const path = (await finished).uri.replace('file://', '');
    expect(Number(fs.readFileSync(path))).toBeGreaterThanOrEqual(1);
  });

  test('a recording cut off before any sound is an error', async () => {
    await media.requestPermission('microphone');
    const { finished } = await recorder.start(600, () => {});
    owner.leave();
    await expect(finished).rejects.toThrow();
    owner.comeBack();
    expect(filesBelow(folders.app)).toEqual([]);
  });

  test('a recording that iOS silently refuses is an error', async () => {
    await media.requestPermission('microphone');
    phone.inCall = true;
    const recording = await recorder.start(600, () => {}).catch(() => null);
    expect(recording === null).toBe(isIos);
    recording?.stop();
    await recording?.finished;
  });
});
