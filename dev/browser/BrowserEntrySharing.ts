import { FakeEntrySharing } from '../fakes/FakeEntrySharing';

export class BrowserEntrySharing extends FakeEntrySharing {}
