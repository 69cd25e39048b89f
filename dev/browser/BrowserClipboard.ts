import { FakeClipboard } from '../fakes/FakeClipboard';

export class BrowserClipboard extends FakeClipboard {}
