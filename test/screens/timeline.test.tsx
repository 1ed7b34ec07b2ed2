import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteCapsule, findCapsule } from '~/app/lib/capsules/capsules';
import { createPrediction } from '~/app/lib/predictions/predictions';
import { updateSettings } from '~/app/lib/settings/settings';
import { createProject } from '~/app/lib/traveler/projects';
import * as Card from '~/common/components/Card';
import { tapAlert } from '../../dev/handset/notifier';
import { createPhone, DAY, MINUTE, sealCapsule, START } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';
import { stockCapsules } from '../support/stock';

async function setUp() {
  const phone = createPhone();
  return { phone, journal: await phone.open() };
}

const returnAfter = (phone, milliseconds) =>
  act(async () => {
    phone.handset.set({ presence: 'background' });
    phone.pass(milliseconds);
    phone.handset.set({ presence: 'active' });
  });

const tap = (phone, id) => act(async () => tapAlert(phone.handset, id));

afterEach(() => jest.restoreAllMocks());

test('a tick redraws only countdowns, and the row that changes section', async () => {
  const { phone, journal } = await setUp();
  await stockCapsules(journal, [
    { unlockAt: START + 5 * MINUTE },
    { unlockAt: START + 30 * MINUTE },
    { unlockAt: START + 3 * DAY }
  ]);
  const renderCard = jest.spyOn(Card, 'default');
  renderApp(phone);
  await screen.findByText('5m');
  renderCard.mockClear();

  await returnAfter(phone, MINUTE);
  await screen.findByText('4m');
  await screen.findByText('2d 23h 59m');
  expect(renderCard).not.toHaveBeenCalled();

  await returnAfter(phone, 4 * MINUTE);
  await heading('Missed Today');
  expect(renderCard).toHaveBeenCalledTimes(1);
});

test('predictions and projects join Ready when they fall due', async () => {
  const { phone, journal } = await setUp();
  await updateSettings(journal, { premium: true });
  for (const years of [1, 1, 2]) {
    await createPrediction(journal, {
      statement: 'It will snow',
      category: 'world',
      confidence: null,
      years
    });
  }
  await createProject(
    journal,
    { title: 'Fern', type: 'plantGrowth', targetDate: '2030-03-15' },
    phone.pick()
  );
  renderApp(phone);
  await heading('No capsules yet');

  await returnAfter(phone, DAY);
  await press('Add after photo: Fern');
  await heading('Fern');
  await press('Back');

  await returnAfter(phone, 365 * DAY);
  await press('Judge now: 2 predictions');
  expect(await screen.findAllByText(/It will snow/)).toHaveLength(2);
});

describe('a tap on an alert', () => {
  test('shows a capsule that is still locked without opening it, which offers Open on time', async () => {
    const { phone, journal } = await setUp();
    const id = await sealCapsule(journal);
    tapAlert(phone.handset, `capsule:${id}`);
    renderApp(phone);
    await screen.findByRole('timer', { name: 'Locked, opens in 7 days' });

    await returnAfter(phone, 7 * DAY);
    await screen.findByText('The wait is over');
    expect((await findCapsule(journal, id)).openedAt).toBeNull();
    await press('Open');
    await screen.findByText('Remember the lake.');
    expect(await findCapsule(journal, id)).toMatchObject({
      openedAt: START + 7 * DAY,
      openedEarly: false
    });
  });

  test('says when its record was deleted, and leads the other reminders home', async () => {
    const { phone, journal } = await setUp();
    const id = await sealCapsule(journal);
    await deleteCapsule(journal, id);
    renderApp(phone);
    await tap(phone, `capsule:${id}`);
    await screen.findByText('That capsule was deleted.');
    await tap(phone, `project:${id}`);
    await screen.findByText('That project was deleted.');
    await tap(phone, `prediction:${id}`);
    await screen.findAllByRole('heading', { name: /Predictions/ });
    await tap(phone, 'daily');
    expect(
      await screen.findByRole('tab', { name: 'Create', selected: true })
    ).toBeVisible();
  });

  test('closes an open sheet as a no', async () => {
    const { phone, journal } = await setUp();
    const [due, other] = await stockCapsules(journal, [
      { unlockAt: START, body: 'It is time.' },
      { title: 'Other' }
    ]);
    renderApp(phone);
    await press(/^Other,/);
    await press('Open early');
    await screen.findByText(/7 days still to go/);
    await tap(phone, `capsule:${due}`);
    await screen.findByText('It is time.');
    expect(screen.queryByText('Open now')).toBeNull();
    expect((await findCapsule(journal, other)).openedAt).toBeNull();
  });

  test('opens nothing behind the lock, and is not lost to a reload for a new time zone', async () => {
    const { phone, journal } = await setUp();
    const { biometrics, clock, system } = phone.services;
    const id = await sealCapsule(journal);
    await updateSettings(journal, { biometricLock: true });
    let answer;
    biometrics.authenticate = jest
      .fn(() => new Promise(resolve => (answer = resolve)))
      .mockResolvedValueOnce('success');
    system.reload = jest.fn(async () => {});
    renderApp(phone);
    await heading('This Week');

    await act(async () => phone.handset.set({ presence: 'background' }));
    phone.pass(8 * DAY);
    clock.timeZone = () => 'Asia/Kathmandu';
    await tap(phone, `capsule:${id}`);
    await waitFor(() => expect(answer).toBeDefined());
    // The reload looks for its moment once a second.
    await act(() => new Promise(resolve => setTimeout(resolve, 1500)));
    expect((await findCapsule(journal, id)).openedAt).toBeNull();

    await act(async () => answer('success'));
    await screen.findByText('Remember the lake.');
    expect(system.reload).not.toHaveBeenCalled();
    await press('Back');
    await waitFor(() => expect(system.reload).toHaveBeenCalled());
  });
});
