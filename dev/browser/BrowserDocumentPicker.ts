import { FakeDocumentPicker } from '../fakes/FakeDocumentPicker';

export class BrowserDocumentPicker extends FakeDocumentPicker {}
