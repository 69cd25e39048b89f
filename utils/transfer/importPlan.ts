import { MAX_ENTRY_LENGTH, MAX_IMAGE_COUNT } from '@/constants/limits';
import type { DateKey } from '@/types/entry';
import type {
  DatedSourceEntry,
  ImportPlan,
  Omission,
  OmissionReason,
  SourceEntry,
} from '@/types/transfer';
import { countCodePoints, isBlank } from '@/utils/text';

const ENTRY_SEPARATOR = '\n\n';

export interface DiaryState {
  takenDates: Set<DateKey>;
  today: DateKey;
}

interface DayPlan {
  entry: DatedSourceEntry | null;
  isJoined: boolean;
  omissions: Omission[];
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Returns the dated entries by day, oldest day first, each day in time order. */
export function groupByDate(entries: SourceEntry[]): DatedSourceEntry[][] {
  const entriesByDate = new Map<DateKey, DatedSourceEntry[]>();
  for (const entry of entries) {
    if (entry.date === null) continue;
    const dayEntries = entriesByDate.get(entry.date);
    if (dayEntries) dayEntries.push(entry);
    else entriesByDate.set(entry.date, [entry]);
  }
  return [...entriesByDate.keys()]
    .sort()
    .map((date) => entriesByDate.get(date) ?? [])
    .map((day) => day.sort((first, second) => compareStrings(first.createdAt, second.createdAt)));
}

function findExclusionReason(entry: DatedSourceEntry, diary: DiaryState): OmissionReason | null {
  if (isBlank(entry.text) && entry.photos.length === 0) return 'noText';
  if (entry.date > diary.today) return 'futureDate';
  if (diary.takenDates.has(entry.date)) return 'dateTaken';
  return countCodePoints(entry.text) > MAX_ENTRY_LENGTH ? 'tooLong' : null;
}

function limitPhotos(entry: DatedSourceEntry): Pick<DayPlan, 'entry' | 'omissions'> {
  const photos = entry.photos.filter((photo) => photo.memberName !== null);
  const photoOmissions = [
    { reason: 'missingPhotos' as const, entry, photoCount: entry.photos.length - photos.length },
    { reason: 'tooManyPhotos' as const, entry, photoCount: photos.length - MAX_IMAGE_COUNT },
  ];
  return {
    entry: { ...entry, photos: photos.slice(0, MAX_IMAGE_COUNT) },
    omissions: photoOmissions.filter(({ photoCount }) => photoCount > 0),
  };
}

/** Joins as many of one day's entries as fit. An entry with only photos adds them to the day. */
export function planDay(dayEntries: DatedSourceEntry[], diary: DiaryState): DayPlan {
  const omissions: Omission[] = [];
  const includedEntries: DatedSourceEntry[] = [];
  let text = '';
  for (const entry of dayEntries) {
    const joinedText = [text, entry.text].filter((part) => !isBlank(part)).join(ENTRY_SEPARATOR);
    const reason =
      findExclusionReason(entry, diary) ??
      (countCodePoints(joinedText) > MAX_ENTRY_LENGTH ? 'dayFull' : null);
    if (reason) {
      omissions.push({ reason, entry });
    } else {
      includedEntries.push(entry);
      text = joinedText;
    }
  }

  const [firstEntry] = includedEntries;
  if (!firstEntry || text === '') {
    const textless = includedEntries.map((entry): Omission => ({ reason: 'noText', entry }));
    return { entry: null, isJoined: false, omissions: omissions.concat(textless) };
  }
  const limited = limitPhotos({
    ...firstEntry,
    text,
    photos: includedEntries.flatMap((entry) => entry.photos),
    updatedAt: includedEntries.reduce(
      (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
      firstEntry.updatedAt,
    ),
  });
  return {
    entry: limited.entry,
    isJoined: includedEntries.length > 1,
    omissions: omissions.concat(limited.omissions),
  };
}

export function combineDayPlans(dayPlans: DayPlan[], sourceEntries: SourceEntry[]): ImportPlan {
  const undatedOmissions = sourceEntries
    .filter((entry) => entry.date === null)
    .map((entry): Omission => ({ reason: 'unreadableDate', entry }));
  return {
    entries: dayPlans.flatMap((day) => day.entry ?? []),
    joinedDayCount: dayPlans.filter((day) => day.isJoined).length,
    omissions: undatedOmissions.concat(dayPlans.flatMap((day) => day.omissions)),
  };
}

export function countPhotos(entries: DatedSourceEntry[]): number {
  return entries.reduce((photoCount, entry) => photoCount + entry.photos.length, 0);
}
