import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { HANDSET_KEY, type Setup, SETUP_KEY } from '../../dev/browser/storage';
import { createHandset, type HandsetState } from '../../dev/handset/handset';
import { expectAccessible } from './accessibility';
import type { InputFile } from './media';
import { readStored } from './stored';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Wednesday, weeks from any change of summer time. */
export const NOW = Date.parse('2027-05-12T10:00:00-04:00');

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York'
};

type Changes = Partial<Omit<HandsetState, 'permissions'>> & {
  permissions?: Partial<HandsetState['permissions']>;
};

/** A control to tap, or steps to take. */
type Trigger = Locator | (() => Promise<unknown>);

const fire = (trigger: Trigger) =>
  typeof trigger === 'function' ? trigger() : trigger.click();

/** The simulated phone around the app on one page. */
export class Phone {
  /** The biometric prompt. `answerPrompt` presses its buttons. */
  readonly prompt: Locator;

  constructor(
    readonly page: Page,
    private readonly url: string
  ) {
    this.prompt = page.getByRole('dialog', { name: 'System prompt' });
  }

  /** Installs the app and launches it. */
  async start({
    now = NOW,
    premium,
    biometricLock,
    samples,
    damage,
    permissions,
    ...changes
  }: Changes &
    Omit<Setup, 'now' | 'erase' | 'tappedAlert'> & {
      now?: number | string | Date;
    } = {}) {
    const state: Changes = {
      showsPanel: false,
      permissions: { ...createHandset().get().permissions, ...permissions },
      ...changes
    };
    const setup = {
      now: new Date(now).getTime(),
      premium,
      biometricLock,
      samples,
      damage
    };
    await this.page.addInitScript(
      ({ origin, entries }) => {
        if (location.origin !== origin || localStorage.length > 0) return;
        for (const [key, value] of Object.entries(entries)) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      },
      {
        origin: new URL(this.url).origin,
        entries: { [HANDSET_KEY]: state, [SETUP_KEY]: setup }
      }
    );
    await this.launch(() => this.page.goto(this.url));
  }

  /** Kills the app and launches it again, after any `setup`. */
  async relaunch(setup: Setup = {}) {
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [SETUP_KEY, JSON.stringify(setup)] as const
    );
    await this.launch(() => this.page.reload());
  }

  /** Waits for the relaunch that `trigger` causes. */
  relaunchedBy(trigger: Trigger) {
    return this.launch(() =>
      Promise.all([this.page.waitForEvent('load'), fire(trigger)])
    );
  }

  /** Waits for the app, and fails at once on an error that stops it. */
  private async launch(navigate: () => Promise<unknown>) {
    let onError!: (error: Error) => void;
    await new Promise((resolve, reject) => {
      this.page.on('pageerror', (onError = reject));
      navigate()
        .then(() =>
          this.page.waitForFunction(
            () => 'handset' in window && document.querySelector('#root h1'),
            null,
            {
              timeout: 2 * MINUTE
            }
          )
        )
        .then(resolve, reject);
    }).finally(() => this.page.off('pageerror', onError));
  }

  state(): Promise<HandsetState> {
    return this.page.evaluate(() => window.handset.get());
  }

  set(changes: Changes) {
    return this.page.evaluate(({ permissions, ...rest }) => {
      const { get, set } = window.handset;
      set({ ...rest, permissions: { ...get().permissions, ...permissions } });
    }, changes);
  }

  /** The phone's wall time. */
  now() {
    return this.page.evaluate(
      () => Date.now() + window.handset.get().clockOffset
    );
  }

  /** Lets time pass, delivering the alerts that fall due. */
  pass(milliseconds: number) {
    return this.page.evaluate(span => window.handset.pass(span), milliseconds);
  }

  /** Sets the clock by hand, in either direction. No time passes. */
  setClock(time: number | string | Date) {
    return this.set({ clockOffset: new Date(time).getTime() - Date.now() });
  }

  background() {
    return this.set({ presence: 'background' });
  }

  foreground() {
    return this.set({ presence: 'active' });
  }

  /** Leaves the app for just this long, however slow the machine is. */
  leaveFor(milliseconds: number) {
    return this.page.evaluate(span => {
      const releases = [Date, performance].map(clock => {
        const { now } = clock;
        const held = clock.now();
        clock.now = () => held;
        return () => (clock.now = now);
      });
      window.handset.set({ presence: 'background' });
      window.handset.pass(span);
      window.handset.set({ presence: 'active' });
      releases.forEach(release => release());
    }, milliseconds);
  }

  /** Waits for an alert, taps the newest (with `text`, if given), gives it. */
  async tapAlert(options: { text?: string; coldStart?: boolean } = {}) {
    const find = async () =>
      (await this.state()).shownAlerts.findLast(({ text }) =>
        text.includes(options.text ?? '')
      );
    await expect.poll(find, 'an alert is shown').toBeDefined();
    const alert = (await find())!;
    if (options.coldStart) await this.relaunch({ tappedAlert: alert.id });
    else await this.page.evaluate(id => window.handset.tapAlert(id), alert.id);
    return alert;
  }

  async answerPrompt(answer: 'Recognise' | 'Fail' | 'Cancel' | 'Passcode') {
    if (answer !== 'Passcode') {
      return this.prompt.getByRole('button', { name: answer }).click();
    }
    if ((await this.state()).enrollment === 'biometric') {
      await this.prompt.getByRole('button', { name: 'Use passcode' }).click();
    }
    return this.prompt.getByLabel('Passcode').fill('1234');
  }

  /** Answers the picker that `trigger` opens. No files is a cancel. */
  async pickFiles(trigger: Trigger, files: InputFile[] | string[]) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      fire(trigger)
    ]);
    await chooser.setFiles(files);
  }

  /** What `trigger` shares or saves. `pickFiles` takes the result as it is. */
  async shared(trigger: Trigger) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 2 * MINUTE }),
      fire(trigger)
    ]);
    const bytes = await readFile(await download.path());
    return {
      name: download.suggestedFilename(),
      bytes,
      buffer: bytes,
      mimeType: 'application/octet-stream'
    };
  }

  /** Every stored file (`/documents/…`, `/cache/…`, SQLite's) and web storage. */
  storedFiles() {
    return readStored(this.page);
  }

  /** All of `storedFiles`, names included, to search for what must not leak. */
  async storedBytes() {
    const files = await this.storedFiles();
    return Buffer.concat(
      files.flatMap(({ path, bytes }) => [Buffer.from(path), bytes])
    );
  }

  /** axe in both themes, 44-point controls, and no word out of place. */
  expectAccessible() {
    return expectAccessible(this.page);
  }
}
