import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhone, DAY, START } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';
import { stockCapsules } from '../support/stock';

async function showTab(tab, list) {
  const phone = createPhone();
  await stockCapsules(await phone.open(), list);
  renderApp(phone);
  await press(tab, 'tab');
  return phone;
}

const THREE = [
  { title: 'Cabin', category: 'travel', body: 'A heron', openedAt: START },
  { title: 'Álbum', category: 'family', body: 'Another heron' },
  { title: 'Budget', category: 'work', unlockAt: START + DAY }
];

const expectTitles = titles =>
  waitFor(() =>
    expect(
      screen
        .queryAllByRole('button', { name: /, (Travel|Family|Work), / })
        .map(row => row.props.accessibilityLabel.split(',')[0])
        .sort()
    ).toEqual(titles)
  );

test('with no capsules, both tabs lead to Create', async () => {
  await showTab('Capsules', []);
  await press('Create a capsule');
  await heading('Create');
  await press('Dashboard', 'tab');
  await screen.findByLabelText('Current streak: 0 days');
  await press('Write today’s capsule');
  expect(await heading('Create')).toBeVisible();
});

test('a search shows the opened letter, and Clear filters undoes it', async () => {
  await showTab('Capsules', THREE);
  const field = await screen.findByLabelText('Search capsules');
  fireEvent.changeText(field, 'HERON');
  await screen.findByText('A heron');
  await expectTitles(['Cabin']);
  fireEvent.changeText(field, 'another');
  await heading('No matches');
  await press('Clear filters');
  await expectTitles(['Budget', 'Cabin', 'Álbum']);
});

test('a state filter follows the clock', async () => {
  const phone = await showTab('Capsules', THREE);
  await press('Filters');
  await press('Ready', 'checkbox');
  await press('Done');
  await heading('No matches');
  act(() => phone.pass(DAY));
  await expectTitles(['Budget']);
});

test('a screen reader is offered Export and Delete', async () => {
  await showTab('Capsules', THREE);
  const row = await screen.findByRole('button', { name: /^Budget,/ });
  expect(row.props.accessibilityActions).toEqual([
    { name: 'export', label: 'Export' },
    { name: 'delete', label: 'Delete' }
  ]);
  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' }
  });
  await press('Delete');
  await expectTitles(['Cabin', 'Álbum']);
});

test('a chart reads aloud as one sentence', async () => {
  await showTab('Dashboard', [
    ...THREE,
    { createdAt: START - 3 * DAY },
    { createdAt: START - 13 * DAY }
  ]);
  const charts = await screen.findAllByLabelText(/bar chart/);
  expect(charts.map(chart => chart.props['aria-label'])).toEqual([
    'This week, bar chart. Monday: 1 capsule. Thursday: 3 capsules.',
    'This month, bar chart. March 1 to March 2: 1 capsule. March 10 to March 16: 4 capsules.'
  ]);
});
