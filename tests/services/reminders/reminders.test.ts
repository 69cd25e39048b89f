import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';

import { createReminders, syncReminders } from '@/services/reminders/reminders';
import { addDaysToKey, getToday, parseDateKey } from '@/utils/dateKey';

import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { SimulatedNotificationScheduler } from '../../support/SimulatedNotificationScheduler';
import { setTimeZone } from '../../support/timeZone';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function createPhone(startTime = '2027-01-21T20:14') {
  jest.setSystemTime(new Date(startTime));
  const scheduler = new SimulatedNotificationScheduler();
  scheduler.permission = 'granted';
  return { scheduler, reminders: createReminders(scheduler) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('schedule', () => {
  it('leaves one weekly request per weekday and returns their IDs', async () => {
    const { reminders } = createPhone();

    const ids = await reminders.schedule('21:00', [1, 4]);

    expect(ids).toEqual(['reminder-weekday-1', 'reminder-weekday-4']);
    expect(await reminders.listScheduledIds()).toEqual(ids);
  });

  it('cancels the requests of deselected weekdays', async () => {
    const { reminders } = createPhone();
    await reminders.schedule('21:00', [1, 4]);

    await reminders.schedule('21:00', [4]);

    expect(await reminders.listScheduledIds()).toEqual(['reminder-weekday-4']);
  });

  it('changes nothing when the plan is unchanged', async () => {
    const { scheduler, reminders } = createPhone();
    await reminders.schedule('21:00', EVERY_DAY);
    scheduler.calls.length = 0;

    await reminders.schedule('21:00', EVERY_DAY);

    expect(scheduler.calls).toEqual([]);
  });

  it('restores the alarms at the launch after a force stop', async () => {
    const { scheduler, reminders } = createPhone();
    await reminders.schedule('21:00', [4]);
    scheduler.deleteAlarms();

    await createReminders(scheduler).schedule('21:00', [4]);
    scheduler.advanceTo(new Date('2027-01-21T23:00'));

    expect(scheduler.listDeliveryDates()).toEqual(['2027-01-21']);
  });

  it('moves the alarms to local time after a time zone change', async () => {
    const { scheduler, reminders } = createPhone();
    await reminders.schedule('21:00', [4]);
    setTimeZone('America/Los_Angeles');

    await reminders.schedule('21:00', [4]);
    scheduler.advanceTo(new Date('2027-01-21T23:00'));

    expect(scheduler.deliveries.map(({ at }) => at.toISOString())).toEqual([
      '2027-01-22T05:00:00.000Z',
    ]);
  });

  it('delivers a different text on each day of a week', async () => {
    const { scheduler, reminders } = createPhone();

    await reminders.schedule('21:00', EVERY_DAY);
    scheduler.advanceTo(new Date('2027-01-27T23:00'));

    expect(new Set(scheduler.deliveries.map(({ title }) => title)).size).toBe(7);
  });
});

describe('skipToday', () => {
  it('omits only today from a year in which the app stays closed', async () => {
    const { scheduler, reminders } = createPhone();

    await reminders.skipToday('21:00', EVERY_DAY);
    scheduler.advanceTo(new Date('2028-01-21T23:00'));

    expect(scheduler.listDeliveryDates()).toEqual(
      Array.from({ length: 365 }, (_, index) => addDaysToKey('2027-01-22', index)),
    );
  });

  it('keeps the weekly requests when today is not a chosen weekday', async () => {
    const { reminders } = createPhone();

    expect(await reminders.skipToday('21:00', [1])).toEqual(['reminder-weekday-1']);
  });

  it('dismisses a reminder that was already delivered', async () => {
    const { scheduler, reminders } = createPhone();

    await reminders.skipToday('08:00', [1]);

    expect(scheduler.calls).toContain('dismissDelivered');
  });
});

describe('over 60 days with a daylight saving change', () => {
  const DAY_COUNT = 60;
  // The times include those that the zones below skip and repeat. No visit coincides with one.
  const timeArbitrary = fc.constantFrom('00:00', '00:30', '01:30', '02:30', '08:00', '21:00');
  const visitArbitrary = fc.record({
    dayIndex: fc.nat(DAY_COUNT - 1),
    time: fc.constantFrom('04:10', '07:59', '12:00', '20:59', '21:01', '22:40'),
    action: fc.constantFrom('open', 'save', 'save', 'delete'),
    isColdStart: fc.boolean(),
  });
  const scenarioArbitrary = fc.record({
    time: timeArbitrary,
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    visits: fc.uniqueArray(visitArbitrary, {
      maxLength: 40,
      size: 'max',
      selector: (visit) => `${visit.dayIndex} ${visit.time}`,
    }),
  });

  function hasEntryAt(visits, date, instant) {
    const edits = visits.filter(
      (visit) => visit.date === date && visit.at < instant && visit.action !== 'open',
    );
    return edits.at(-1)?.action === 'save';
  }

  async function simulateVisits(startDate, settings, visits) {
    const phone = createPhone(`${addDaysToKey(startDate, -1)}T22:00`);
    const entryDates = new Set();
    const sync = () =>
      syncReminders(phone.reminders, settings, async () => entryDates.has(getToday()));
    await sync();
    for (const { at, date, action, isColdStart } of visits) {
      phone.scheduler.advanceTo(at);
      if (isColdStart) phone.reminders = createReminders(phone.scheduler);
      await sync();
      if (action === 'save') entryDates.add(date);
      if (action === 'delete') entryDates.delete(date);
      await sync();
    }
    phone.scheduler.advanceTo(new Date(`${addDaysToKey(startDate, DAY_COUNT - 1)}T22:50`));
    return phone.scheduler;
  }

  it.each([
    ['Europe/London', '2027-03-01'],
    ['Europe/London', '2027-10-01'],
    ['America/Los_Angeles', '2027-02-15'],
    ['Pacific/Auckland', '2027-03-10'],
    ['America/Santiago', '2027-08-10'],
  ])(
    'fires once on exactly the chosen days without an entry, in %s from %s',
    async (timeZone, startDate) => {
      setTimeZone(timeZone);
      const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDaysToKey(startDate, index));
      expect(new Set(dates.map((date) => parseDateKey(date).getTimezoneOffset())).size).toBe(2);

      const property = fc.asyncProperty(scenarioArbitrary, async ({ time, weekdays, ...rest }) => {
        const visits = rest.visits
          .map((visit) => ({ ...visit, date: dates[visit.dayIndex] }))
          .map((visit) => ({ ...visit, at: new Date(`${visit.date}T${visit.time}`) }))
          .sort((first, second) => first.at - second.at);
        const expectedInstants = dates
          .filter((date) => weekdays.includes(getISODay(parseDateKey(date))))
          .filter((date) => !hasEntryAt(visits, date, new Date(`${date}T${time}`)))
          .map((date) => new Date(`${date}T${time}`));

        const settings = { enabled: true, time, weekdays };
        const scheduler = await simulateVisits(startDate, settings, visits);

        expect(scheduler.deliveries.map(({ at }) => at)).toEqual(expectedInstants);
        expect(scheduler.maxPendingCount).toBeLessThanOrEqual(64);
      });
      await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
    },
  );

  it('keeps the local time of day while the app stays closed', async () => {
    const { scheduler, reminders } = createPhone('2027-03-07T09:00');

    await reminders.skipToday('21:00', EVERY_DAY);
    scheduler.advanceTo(new Date('2027-05-06T23:00'));

    const deliveryTimes = scheduler.deliveries.map(({ at }) => lightFormat(at, 'HH:mm'));
    expect(deliveryTimes).toEqual(Array(60).fill('21:00'));
  });
});
