import { pickUnlockTime, sealCapsule } from './flows/compose';
import { capsuleRow, timelineOutline } from './flows/timeline';
import { DAY, expect, HOUR, MINUTE, NOW, test } from './support';

test('acceptance 11: a capsule that unlocked earlier today is under Missed Today', async ({
  page,
  phone
}) => {
  const outline = () => expect.poll(() => timelineOutline(page));
  await phone.start();
  await expect(
    page.getByRole('heading', { name: 'No capsules yet' })
  ).toBeVisible();
  await expect(
    page.getByText('Amberpost sends nothing anywhere.')
  ).toBeVisible();
  await phone.expectAccessible();

  await sealCapsule(phone, { title: 'Lunch', unlockIn: 2 * HOUR });
  await sealCapsule(phone, { title: 'Thursday', unlockIn: DAY });
  await sealCapsule(phone, { title: 'Trip', unlockIn: 8 * DAY });
  await outline().toEqual([
    'Today',
    'Lunch',
    'This Week',
    'Thursday',
    'Later',
    'Trip'
  ]);

  await phone.relaunch({ now: NOW + 5 * HOUR });
  const missed = ['Missed Today', 'Lunch', 'Ready'];
  await outline().toEqual([
    ...missed,
    'This Week',
    'Thursday',
    'Later',
    'Trip'
  ]);
  await expect(capsuleRow(page, 'Lunch').getByText('Ready')).toBeVisible();
  await phone.expectAccessible();

  await test.step('rows move at midnight, with the app open', async () => {
    await phone.pass(9 * HOUR);
    await outline().toEqual([
      ...missed,
      'Today',
      'Thursday',
      'This Week',
      'Trip'
    ]);
  });

  await test.step('the Ready tile opens it, and both sections go', async () => {
    await page.getByRole('button', { name: 'Open next: Lunch' }).click();
    await expect(page.getByText('Remember the lake.')).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await outline().toEqual(['Today', 'Thursday', 'This Week', 'Trip']);
  });
});

test('Locked Detail counts down, postpones, adds to a calendar and deletes', async ({
  page,
  phone
}) => {
  const button = (name: string) => page.getByRole('button', { name });
  const sheet = page.getByRole('dialog');
  await phone.start();
  await sealCapsule(phone, {
    title: 'Proposal',
    unlockIn: 3 * DAY + 30 * MINUTE
  });
  await capsuleRow(page, 'Proposal').click();
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    /opens in 3 days, \d+ minutes/
  );
  await phone.pass(DAY + HOUR);
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    /opens in 1 day, 23 hours/
  );
  await phone.expectAccessible();

  await button('Change unlock date').click();
  await pickUnlockTime(phone, NOW + 2 * DAY);
  await button('Save').click();
  await expect(sheet.getByRole('alert')).toHaveText(
    'Choose a time later than the current unlock date.'
  );
  await phone.expectAccessible();
  await page.getByRole('radio', { name: '1 year' }).click();
  await button('Save').click();
  await expect(sheet).toHaveCount(0);
  await expect(
    page.getByText('May 15, 2028', { exact: true }).filter({ visible: true })
  ).toBeVisible();

  const event = (
    await phone.shared(button('Add to calendar'))
  ).bytes.toString();
  expect(event).toContain('DTSTART:20280515T14');
  expect(event).not.toMatch(/Proposal|lake/);

  await button('Delete').click();
  await sheet.getByRole('button', { name: 'Delete' }).click();
  await expect(
    page.getByRole('heading', { name: 'No capsules yet' })
  ).toBeVisible();
});

test('launch reads one page, and scrolling reads more but mounts no more', async ({
  page,
  phone
}) => {
  let decrypted = 0;
  await page.exposeFunction('countDecryption', () => (decrypted += 1));
  await page.addInitScript(`{
    const decrypt = crypto.subtle.decrypt.bind(crypto.subtle);
    crypto.subtle.decrypt = (...input) => (countDecryption(), decrypt(...input));
  }`);
  await phone.start({ samples: 1500 });
  const rows = page.getByRole('button', { name: /, (Locked|Ready),/ });
  await rows.first().hover();
  // Twenty titles and the key check, which making the samples also does.
  await expect.poll(() => decrypted).toBe(22);

  const seen = new Set();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    const names = await rows.evaluateAll(all =>
      all.map(row =>
        row.ariaLabel?.replace(/opens in.*(day|hour|minute)s?/, '')
      )
    );
    for (const name of names) seen.add(name);
    expect(seen.size).toBeGreaterThan(150);
  }).toPass({ intervals: [50] });
  expect(await rows.count()).toBeLessThan(40);

  await test.step('a visit to a capsule mounts none either, and keeps the place', async () => {
    const inView = page.getByRole('button').and(page.locator(':hover'));
    const mounted = page.getByLabel(/, (Locked|Ready),/);
    await rows.first().hover();
    const titleAndDate = async () =>
      (await inView.innerText()).split('\n').slice(0, 3);
    const { x, y } = (await inView.boundingBox())!;
    const before = await titleAndDate();
    await inView.click();
    await page.getByRole('button', { name: 'Delete' }).hover();
    expect(await mounted.count()).toBeLessThan(40);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.mouse.move(x + 50, y + 50);
    expect(await titleAndDate()).toEqual(before);
    expect(await mounted.count()).toBeLessThan(40);
  });
});
