import type { ByteRange } from '~/app/lib/bytes/ranges';
import { button, el, waxSeal } from './dom';
import { explain, format, t } from './language';
import { listFile, type Listing, payloadOf } from './listing';

/** Asks for a file, then for its passphrase. */
export function startView(onUnlock: (listing: Listing) => void): HTMLElement {
  let payload: ByteRange | null = null;

  // It covers its label unseen, so a click or a dropped file both reach it.
  const picker = el('input', {
    type: 'file',
    'aria-label': t('opener.choose')
  });
  const fileName = el('strong', {}, t('opener.choose'));
  const fileHint = el('span', { class: 'hint' }, t('opener.chooseHint'));
  const passphrase = el('input', {
    id: 'passphrase',
    type: 'password',
    autocomplete: 'off',
    autocapitalize: 'off',
    autocorrect: 'off',
    spellcheck: 'false',
    'aria-describedby': 'problem'
  });
  const toggle = button(
    'button',
    () => {
      const show = passphrase.type === 'password';
      passphrase.type = show ? 'text' : 'password';
      toggle.textContent = t(
        show ? 'opener.hidePassphrase' : 'opener.showPassphrase'
      );
    },
    t('opener.showPassphrase')
  );
  const field = el(
    'div',
    { hidden: '' },
    el('label', { class: 'label', for: 'passphrase' }, t('opener.passphrase')),
    el('div', { class: 'beside' }, passphrase, toggle)
  );
  const problem = el('p', { id: 'problem', class: 'problem', role: 'alert' });
  const progress = el('progress', {
    hidden: '',
    'aria-label': t('opener.reading')
  });
  const unlock = el(
    'button',
    { class: 'button filled', hidden: '' },
    t('opener.unlock')
  );

  picker.addEventListener('change', async () => {
    const file = picker.files?.[0];
    if (!file) return;
    fileName.textContent = file.name;
    fileHint.textContent = t('opener.chosenHint', {
      size: format.bytes(file.size)
    });
    problem.textContent = '';
    payload = await payloadOf(file).catch(error => {
      problem.textContent = explain(error);
      return null;
    });
    field.hidden = unlock.hidden = payload === null;
    passphrase.focus();
  });

  const setBusy = (busy: boolean): void => {
    picker.disabled = unlock.disabled = busy;
    progress.hidden = !busy;
    progress.removeAttribute('value');
  };

  const form = el(
    'form',
    { class: 'card stack' },
    el('label', { class: 'picker' }, picker, fileName, fileHint),
    field,
    problem,
    progress,
    unlock
  );
  form.addEventListener('submit', async event => {
    event.preventDefault();
    if (!payload) return;
    problem.textContent = '';
    setBusy(true);
    try {
      const listing = await listFile(
        payload,
        passphrase.value,
        share => (progress.value = share)
      );
      form.reset();
      onUnlock(listing);
    } catch (error) {
      problem.textContent = explain(error);
      passphrase.focus();
    }
    setBusy(false);
  });

  return el(
    'main',
    { class: 'start' },
    waxSeal('amber'),
    el('h1', {}, t('opener.title')),
    el('p', { class: 'intro' }, t('opener.intro')),
    form,
    el('p', { class: 'hint' }, t('opener.private'))
  );
}
