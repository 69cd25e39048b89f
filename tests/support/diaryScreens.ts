import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from './builders';
import { advanceTime, renderApp, type TestApp } from './renderApp';

const ENTRY_ROW_PATTERN = /^\w+,? (\d+ \w+ \d{4}), \d stars?, /;

export function buildEntriesOn(...dates: string[]) {
  return dates.map((date) => buildEntry({ date }));
}

export async function renderDiary(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.press('Diary', 'tab');
  return app;
}

/** Returns the dates of the mounted entry rows, such as "5 March 2024", from top to bottom. */
export function getListedDates() {
  // FlashList recycles rows and positions them absolutely, so the tree order is arbitrary.
  const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
  return screen
    .queryAllByLabelText(ENTRY_ROW_PATTERN)
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => ENTRY_ROW_PATTERN.exec(row.props.accessibilityLabel)?.[1]);
}

export async function selectFilterOption(app: TestApp, selector: 'Year' | 'Month', name: string) {
  await app.press(new RegExp(`^${selector}, `));
  await app.press(name, 'radio');
  // The sheet's close animation.
  await advanceTime(200);
}

/** Scrolls a list whose rows are 100 pt high in a 700 pt viewport, as the FlashList mock has it. */
export async function scrollList(testId: string, offset: number) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: offset + 700 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
  await advanceTime(200);
}
