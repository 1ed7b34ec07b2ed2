import { attachAll } from '~/app/lib/drafts/attaching';
import {
  attachToDraft,
  loadDraft,
  saveDraft,
  startDraft
} from '~/app/lib/drafts/draft';
import { updateSettings } from '~/app/lib/settings/settings';
import { createPhone, letter } from '../support/phone';
import { times } from '../support/stock';

let phone, journal, draftId, draftListener;
beforeEach(async () => {
  phone = createPhone();
  journal = await phone.open();
  draftId = await startDraft(journal, letter());
  draftListener = jest.fn();
  journal.onChange('draft', draftListener);
});

describe('batchNotifications', () => {
  test('calls no listener while the work runs', async () => {
    const callCount = await journal.batchNotifications(async batchJournal => {
      await saveDraft(batchJournal, draftId, letter());
      return draftListener.mock.calls.length;
    });

    expect(callCount).toBe(0);
  });

  test('calls the listeners of each written topic once', async () => {
    const recordsListener = jest.fn();
    journal.onChange('records', recordsListener);

    await journal.batchNotifications(async batchJournal => {
      await saveDraft(batchJournal, draftId, letter());
      await updateSettings(batchJournal, { dailyReminder: true });
      await saveDraft(batchJournal, draftId, letter());
    });

    expect(draftListener).toHaveBeenCalledTimes(1);
    expect(recordsListener).toHaveBeenCalledTimes(1);
  });

  test('keeps and reports the writes that preceded an error', async () => {
    const batch = journal.batchNotifications(async batchJournal => {
      await attachToDraft(batchJournal, draftId, phone.pick());
      throw new Error('interrupted');
    });

    await expect(batch).rejects.toThrow('interrupted');
    expect((await loadDraft(journal)).attachments).toHaveLength(1);
    expect(draftListener).toHaveBeenCalledTimes(1);
  });

  test('does not delay the notification of a write outside the batch', async () => {
    const callCount = await journal.batchNotifications(async () => {
      await saveDraft(journal, draftId, letter());
      return draftListener.mock.calls.length;
    });

    expect(callCount).toBe(1);
  });
});

describe('attachAll', () => {
  test('notifies once for any number of files', async () => {
    const photos = times(5, () => phone.pick());

    await attachAll(journal, draftId, photos);

    expect(draftListener).toHaveBeenCalledTimes(1);
  });

  test('notifies of the files that were attached before a cancellation', async () => {
    const photos = times(5, () => phone.pick());
    const controller = new AbortController();

    await attachAll(journal, draftId, photos, {
      signal: controller.signal,
      onProgress: share => share > 0.5 && controller.abort()
    });

    expect((await loadDraft(journal)).attachments).toHaveLength(2);
    expect(draftListener).toHaveBeenCalledTimes(1);
  });
});
