import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildEntry, buildText } from '../../support/builders';
import { buildEntriesOn, renderDiary } from '../../support/diaryScreens';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, getEntryField, saveEntryText } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';
import { setTimeZone, TIME_ZONES } from '../../support/timeZone';

const FOUR_HOURS_MS = 4 * 60 * 60 * 1000;

async function renderCalendar(options?: Parameters<typeof renderDiary>[0]) {
  const app = await renderDiary(options);
  await app.press('Calendar');
  return app;
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function swipeHorizontally(translationX: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTime();
}

describe('days', () => {
  it.each([
    [1, '#2B86A8', 6],
    [50, '#B87400', 8],
    [150, '#C2306A', 10],
  ])('marks %i words with a %s dot of %i pt', async (wordCount, backgroundColor, width) => {
    await renderCalendar({
      entries: [buildEntry({ date: '2027-01-12', text: buildText(wordCount) })],
    });

    const dot = within(getButton(/12 January 2027/)).getByTestId('rating-dot');

    expect(dot).toHaveStyle({ backgroundColor, width });
  });

  it('writes an entry for an empty past day and then marks the day', async () => {
    const app = await renderCalendar();

    await app.press(/12 January 2027, no entry/);
    await saveEntryText(app, 'I rested.');
    await app.press('Back');

    expect(getButton(/12 January 2027, 1 star/)).toBeVisible();
    expect(screen.getByText('1 day of praise in January')).toBeVisible();
  });

  it.each(TIME_ZONES)('shows each day of the month once in %s', async (timeZone) => {
    setTimeZone(timeZone);
    const { press } = await renderCalendar();

    // Daylight saving skips midnight in Santiago on 6 September 2026.
    for (let step = 0; step < 4; step += 1) await press('Previous month');

    const dates = screen
      .getAllByLabelText(/, no entry$/)
      .map((day) => /\d+ \w+/.exec(day.props.accessibilityLabel)?.[0]);
    expect(dates).toEqual(Array.from({ length: 30 }, (_, index) => `${index + 1} September`));
  });

  it('opens Write for today', async () => {
    const { press } = await renderCalendar();

    await press(/^Today, .*21 January 2027, no entry/);

    expect(getEntryField()).toBeVisible();
  });

  it('disables tomorrow until midnight', async () => {
    await renderCalendar();
    expect(getButton(/22 January 2027/)).toBeDisabled();

    await advanceTime(FOUR_HOURS_MS);

    expect(getButton(/22 January 2027/)).toBeEnabled();
  });

  it('opens an entry dated in a future month', async () => {
    const { press } = await renderCalendar({ entries: buildEntriesOn('2027-02-01') });

    await press('Next month');
    await press(/ 1 February 2027, 1 star$/);

    expect(screen.getByRole('heading', { name: '1 February 2027' })).toBeVisible();
  });

  it.each([
    [1, 'Mon'],
    [6, 'Sat'],
    [7, 'Sun'],
  ])('starts the week on ISO weekday %i, %s', async (firstWeekday, expectedName) => {
    const services = createTestServices();
    services.system.locale.firstWeekday = firstWeekday;

    await renderCalendar({ services });

    const [firstName] = screen.getAllByTestId('weekday-name', { includeHiddenElements: true });
    expect(firstName).toHaveTextContent(expectedName);
  });
});

describe('months', () => {
  it('steps back across the year end', async () => {
    const { press } = await renderCalendar({ entries: buildEntriesOn('2026-12-31') });

    await press('Previous month');

    expect(getButton(/31 December 2026, 1 star$/)).toBeVisible();
  });

  it('disables "Next month" in the current month', async () => {
    await renderCalendar();

    expect(getButton('Next month')).toBeDisabled();
  });

  it('swipes to the previous month and back', async () => {
    await renderCalendar();

    await swipeHorizontally(120);
    expect(screen.getByText('December 2026')).toBeVisible();

    await swipeHorizontally(-120);
    expect(screen.getByText('January 2027')).toBeVisible();
  });

  it('ignores a swipe into a future month', async () => {
    await renderCalendar();

    await swipeHorizontally(-120);

    expect(screen.getByText('January 2027')).toBeVisible();
  });

  it('jumps to a month of another year', async () => {
    const { press } = await renderCalendar();

    await press('January 2027, choose a month');
    for (let step = 0; step < 3; step += 1) await press('Previous year');
    await press('February 2024', 'radio');

    expect(getButton(/29 February 2024/)).toBeVisible();
  });

  it('disables future months and years in the month picker', async () => {
    const { press } = await renderCalendar();

    await press('January 2027, choose a month');

    expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
    expect(getButton('Next year')).toBeDisabled();
  });

  it('returns to the current month', async () => {
    const { press } = await renderCalendar();
    await press('Previous month');

    await press('Go to this month');

    expect(screen.getByText('January 2027')).toBeVisible();
  });
});

it('offers Retry when the month cannot be read', async () => {
  captureLoggedErrors();
  const { press, services } = await renderDiary();
  services.sqlFaults.failsReads = true;
  await press('Calendar');

  services.sqlFaults.failsReads = false;
  await press('Retry');

  expect(screen.getByText('January 2027')).toBeVisible();
});
