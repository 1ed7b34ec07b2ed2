import { act, waitFor } from '@testing-library/react-native';
import { loadDraft } from '~/app/lib/drafts/draft';
import { createPhone, photoBytes, plainBytes } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

test('a file that is being encrypted when Android rebuilds the screen is kept', async () => {
  const phone = createPhone({ os: 'android' });
  const { files, media } = phone.services;
  const journal = await phone.open();
  const bytes = photoBytes();
  media.pick = async () => [phone.pick('video', bytes)];
  let resume;
  const writing = new Promise(started => {
    const { create } = files;
    jest.spyOn(files, 'create').mockImplementationOnce(async uri => {
      const writer = await create(uri);
      await new Promise(resolve => started((resume = resolve)));
      return writer;
    });
  });
  const { rebuild } = renderApp(phone);
  await press('Create', 'tab');
  await press(/^Blank/);
  await press('Library');
  await act(() => writing);

  rebuild();
  await heading('Timeline');
  await press('Create', 'tab');
  resume();
  await waitFor(async () =>
    expect((await loadDraft(journal)).attachments).toHaveLength(1)
  );
  const [video] = (await loadDraft(journal)).attachments;
  expect(await plainBytes(journal, video)).toEqual(bytes);
});
