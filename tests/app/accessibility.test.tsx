import { screen } from '@testing-library/react-native';

import { buildEntry, buildImage } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';

const TAB_NAMES = ['Diary', 'Stats', 'Settings'];
const ENTRY_ROW = /20 January 2027/;

// The controls to press, in order, to reach each state from Write.
const PRESS_SEQUENCES: Record<string, (string | RegExp)[]> = {
  Write: [],
  Samples: ['Samples'],
  Hints: ['Hints'],
  'Add photos': ['Image'],
  'Write with a photo': ['Image', 'Take a photo'],
  Listening: ['Mic'],
  'Guided writing': ['Guide me', 'Skip', 'Skip'],
  'Discard dialog': ['Image', 'Take a photo', 'Diary'],
  'Save confirmation': ['Samples', /^I asked for help/, 'Save'],
  'Undo toast': ['Samples', /^I asked for help/, 'Eraser'],
  Diary: ['Diary'],
  'Year selector': ['Diary', /^Year/],
  Search: ['Diary', 'Search'],
  Calendar: ['Diary', 'Calendar'],
  'Entry Detail': ['Diary', ENTRY_ROW],
  Edit: ['Diary', ENTRY_ROW, 'Edit'],
  'Photo viewer': ['Diary', ENTRY_ROW, 'Photo 1 of 2'],
  Share: ['Diary', ENTRY_ROW, 'Share'],
  Stats: ['Stats'],
  Settings: ['Settings'],
  Appearance: ['Settings', /^Appearance/],
  About: ['Settings', /^About/],
  Backup: ['Settings', /^Backup/],
  'Backup set-up': ['Settings', /^Backup/, 'Back up now'],
  Restore: ['Settings', 'Restore'],
  'Export and import': ['Settings', 'Export and import'],
};

function findVisibleControls() {
  const isHidden = (element) =>
    element !== null && (element.props['aria-hidden'] === true || isHidden(element.parent));
  return screen.root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      ('onClick' in element.props || 'onChangeText' in element.props) &&
      !isHidden(element),
  );
}

function expectLabeledControls() {
  const controls = findVisibleControls().map(({ type, props }) => ({
    role: 'onChangeText' in props ? type : (props.role ?? props.accessibilityRole),
    name: props['aria-label'] ?? props.accessibilityLabel,
  }));
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
}

it.each(Object.entries(PRESS_SEQUENCES))(
  'gives every control a role and a name: %s',
  async (_state, controlNames) => {
    const entries = [
      buildEntry({ date: '2027-01-20', images: [buildImage(), buildImage()] }),
      buildEntry({ date: '2026-01-21' }),
    ];
    const { press } = await renderApp({ entries });

    for (const name of controlNames)
      await press(name, TAB_NAMES.includes(String(name)) ? 'tab' : 'button');
    await advanceTime(300);

    expectLabeledControls();
  },
);

it('gives every control a role and a name: Welcome', async () => {
  await renderApp({ isOnboarded: false });

  expectLabeledControls();
});

it('hides the screen from screen readers while a sheet is open', async () => {
  const { press } = await renderApp();

  await press('Hints');

  expect(screen.queryByLabelText('Entry text')).toBeNull();
});

it("moves screen reader focus to a sheet's heading", async () => {
  const { press, services } = await renderApp();

  await press('Hints');
  await advanceTime(500);

  expect(services.screenReader.focusCallCount).toBe(1);
});

it('keeps Undo available beyond 5 s while a screen reader is on', async () => {
  const { press, services } = await renderApp({ entries: [buildEntry()] });
  services.screenReader.isOn = true;
  await press('Eraser');

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});
