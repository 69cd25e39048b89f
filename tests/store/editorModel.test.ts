import fc from 'fast-check';

import { openDiaryStorage } from '@/services/diaryStorage';
import { deleteEntry } from '@/services/entries/entryLifecycle';
import { ALL_DATES, listEntries } from '@/services/entries/entryRepository';
import { deleteOrphanedImages } from '@/services/images/imageCleanup';
import { storeImage } from '@/services/images/imageStorage';
import { createEditorStore } from '@/store/editorStore';

import { TODAY } from '../support/builders';
import { captureLoggedErrors } from '../support/loggedErrors';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { createTestServices, waitForImageDeletion } from '../support/testServices';

interface Content {
  date: string;
  text: string;
  fileNames: string[];
}

function toContent({ date, text, images }): Content {
  return { date, text, fileNames: images.map((image) => image.localPath) };
}

/** Runs each action on the real editor and on a plain model of what the user expects. */
class EditorSimulation {
  readonly services = createTestServices();
  readonly expectedEntries = new Map<string, Content>();
  expectedDraft: Content = { date: TODAY, text: '', fileNames: [] };
  /** What a kill right now would restore. */
  expectedStoredDraft: Content | null = null;
  storage;
  store;

  private getEntryContent(date: string): Content {
    return this.expectedEntries.get(date) ?? { date, text: '', fileNames: [] };
  }

  private get hasChanges() {
    return (
      JSON.stringify(this.expectedDraft) !==
      JSON.stringify(this.getEntryContent(this.expectedDraft.date))
    );
  }

  async restart() {
    jest.clearAllTimers();
    this.storage = await openDiaryStorage(this.services);
    this.store = createEditorStore(this.storage, TODAY);
    await this.store.getState().load(TODAY, { restoresDraft: true });
    await deleteOrphanedImages(this.storage);
    this.expectedDraft = this.expectedStoredDraft ?? this.getEntryContent(TODAY);
  }

  async waitOneSecond() {
    await jest.advanceTimersByTimeAsync(1000);
    this.expectedStoredDraft = this.hasChanges ? this.expectedDraft : null;
  }

  typeText(value: number) {
    const { draft, updateDraft } = this.store.getState();
    updateDraft({ text: `${draft.text}word${value} ` });
    this.expectedDraft = { ...this.expectedDraft, text: `${this.expectedDraft.text}word${value} ` };
  }

  eraseText() {
    this.store.getState().replaceText('');
    this.expectedDraft = { ...this.expectedDraft, text: '' };
  }

  async addImage() {
    if (this.expectedDraft.fileNames.length === 4) return;
    const image = await storeImage(this.storage, {
      jpegBytes: new Uint8Array(1),
      width: 1,
      height: 1,
    });
    const { draft, updateDraft } = this.store.getState();
    updateDraft({ images: [...draft.images, image] });
    this.expectedDraft = {
      ...this.expectedDraft,
      fileNames: [...this.expectedDraft.fileNames, image.localPath],
    };
  }

  removeImage() {
    const { draft, updateDraft } = this.store.getState();
    updateDraft({ images: draft.images.slice(1) });
    this.expectedDraft = {
      ...this.expectedDraft,
      fileNames: this.expectedDraft.fileNames.slice(1),
    };
  }

  async saveDraft() {
    if (this.expectedDraft.text === '' || !this.hasChanges) return;
    await this.store.getState().save();
    this.expectedEntries.set(this.expectedDraft.date, this.expectedDraft);
    this.expectedStoredDraft = null;
  }

  async saveOnFullDisk() {
    await this.waitOneSecond();
    this.services.sqlFaults.failsWrites = true;
    await Promise.allSettled([this.store.getState().save()]);
    this.services.sqlFaults.failsWrites = false;
  }

  async discardAndLoad(value: number) {
    const date = `2027-01-${19 + (value % 3)}`;
    await this.store.getState().discard();
    await this.store.getState().load(date);
    this.expectedDraft = this.getEntryContent(date);
    this.expectedStoredDraft = null;
  }

  async deleteOpenEntry() {
    const { savedEntry, discard, refresh } = this.store.getState();
    if (!savedEntry) return;
    await discard();
    await deleteEntry(this.storage, savedEntry);
    await refresh();
    this.expectedEntries.delete(savedEntry.date);
    this.expectedDraft = this.getEntryContent(savedEntry.date);
    this.expectedStoredDraft = null;
  }
}

const ACTION_NAMES = [
  'typeText',
  'typeText',
  'eraseText',
  'addImage',
  'removeImage',
  'waitOneSecond',
  'saveDraft',
  'saveDraft',
  'saveOnFullDisk',
  'discardAndLoad',
  'deleteOpenEntry',
  'restart',
] as const;

const actionSequences = fc.array(fc.tuple(fc.constantFrom(...ACTION_NAMES), fc.nat(99)), {
  minLength: 10,
  maxLength: 40,
});

async function runActions(
  actions,
  checkStep: (simulation: EditorSimulation) => unknown = () => undefined,
) {
  const simulation = new EditorSimulation();
  await simulation.restart();
  for (const [actionName, value] of actions) {
    await simulation[actionName](value);
    await waitForImageDeletion(simulation.storage);
    await checkStep(simulation);
  }
  return simulation;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  captureLoggedErrors();
});

it('loses no text in any sequence of edits, deletions and kills', async () => {
  await fc.assert(
    fc.asyncProperty(actionSequences, async (actions) => {
      await runActions(actions, async ({ store, storage, expectedDraft, expectedEntries }) => {
        const entries = await listEntries(storage.database, ALL_DATES);
        expect(toContent(store.getState().draft)).toEqual(expectedDraft);
        expect(new Set(entries.map(toContent))).toEqual(new Set(expectedEntries.values()));
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps exactly the referenced image files after any such sequence', async () => {
  await fc.assert(
    fc.asyncProperty(actionSequences, async (actions) => {
      const { services, expectedDraft, expectedEntries } = await runActions([
        ...actions,
        ['waitOneSecond'],
      ]);

      const expectedFileNames = [expectedDraft, ...expectedEntries.values()].flatMap(
        (content) => content.fileNames,
      );
      expect(new Set(await services.files.listFileNames('images'))).toEqual(
        new Set(expectedFileNames),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
