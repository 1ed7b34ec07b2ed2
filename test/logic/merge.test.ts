import { openPhone } from '../support/archives';
import { fileOf, frame, idOf, oneOfEach } from '../support/referenceFormat';

const [EARLIER, LATER] = ['2029-01-01T00:00:00Z', '2029-06-01T00:00:00Z'];

let phone;
beforeEach(async () => {
  phone = await openPhone();
});

const merged = async (own, incoming) => {
  await phone.restore(fileOf(own));
  await phone.restore(fileOf(incoming), 'merge');
  return phone.contents();
};

test.each(['phone', 'file'])(
  'opened, judged, complete and later win from the %s',
  async side => {
    const ahead = [
      ...oneOfEach({
        capsule: { openedAt: EARLIER, openedEarly: true, unlockAt: EARLIER },
        prediction: { outcome: 'cameTrue', judgedAt: LATER }
      }),
      frame.projectPhoto({ id: idOf(9), role: 'after' })
    ];
    const postponed = oneOfEach({ capsule: { unlockAt: LATER } });
    expect(
      await (side === 'phone'
        ? merged(ahead, postponed)
        : merged(postponed, ahead))
    ).toMatchObject({
      capsules: [
        {
          openedAt: Date.parse(EARLIER),
          openedEarly: true,
          unlockAt: Date.parse(LATER)
        }
      ],
      predictions: [{ outcome: 'cameTrue', judgedAt: Date.parse(LATER) }],
      projectPhotos: [{ role: 'after' }, { role: 'before' }]
    });
  }
);

test("on a tie the phone's value stays", async () => {
  await phone.restore(
    fileOf(
      oneOfEach({
        capsule: { openedAt: LATER },
        prediction: { outcome: 'didntHappen', judgedAt: EARLIER }
      })
    )
  );
  const before = phone.disk();
  const rival = oneOfEach({
    capsule: {
      title: 'Other',
      body: '',
      category: 'work',
      openedAt: EARLIER,
      openedEarly: true
    },
    attachment: { media: Buffer.from('other') },
    project: { title: 'Other', targetDate: '2040-01-01' },
    projectPhoto: { id: idOf(9) },
    prediction: { statement: 'Other', outcome: 'cameTrue', judgedAt: LATER },
    settings: { dailyReminder: false }
  });
  await phone.restore(fileOf(rival), 'merge');
  expect(phone.disk()).toEqual(before);
});

test('attachments and seal days are united', async () => {
  const having = (day, ...numbers) => [
    frame.capsule(),
    frame.sealDay({ day }),
    ...numbers.map(number => frame.attachment({ id: idOf(number) }))
  ];
  const { attachments, sealDays } = await merged(
    having('2029-01-02', 9, 7),
    having('2029-01-01', 8, 7, 6)
  );
  expect(attachments.map(({ id }) => id)).toEqual([9, 7, 8, 6].map(idOf));
  expect(sealDays).toEqual(['2029-01-01', '2029-01-02']);
});

test('media that the phone holds sound needs no space', async () => {
  const large = fileOf(
    oneOfEach({ projectPhoto: { media: Buffer.alloc(1_500_000) } })
  );
  await phone.restore(large);
  const whole = await phone.contents();
  await phone.damageFile('attachments', idOf(2));
  phone.handset.set({ freeBytes: 50_000 });
  await phone.restore(large, 'merge');
  expect(await phone.contents()).toEqual(whole);

  await phone.damageFile('projectPhotos', idOf(4));
  await expect(phone.restore(large, 'merge')).rejects.toThrow('noSpace');
});

test.each([
  [frame.capsule({ id: idOf(9) }), frame.attachment({ capsuleId: idOf(9) })],
  [frame.project({ id: idOf(9) }), frame.projectPhoto({ projectId: idOf(9) })]
])(
  "it refuses to take over another record's media (%#)",
  async (parent, child) => {
    await phone.restore(fileOf(oneOfEach()));
    const before = phone.disk();
    await expect(
      phone.restore(fileOf([parent, child]), 'merge')
    ).rejects.toThrow('archiveInvalid');
    expect(phone.disk()).toEqual(before);
  }
);

test.each([
  [4, true],
  [8, false]
])(
  'an adjustment comes only with the before photo that it fits (%#)',
  async (ownBefore, fits) => {
    const adjustment = { x: 0.1, y: 0, scale: 2, degrees: 5 };
    const { projectPhotos } = await merged(
      [frame.project(), frame.projectPhoto({ id: idOf(ownBefore) })],
      [
        frame.project(),
        frame.projectPhoto(),
        frame.projectPhoto({ id: idOf(9), role: 'after', adjustment })
      ]
    );
    expect(projectPhotos[0].adjustment).toEqual(fits ? adjustment : null);
  }
);
