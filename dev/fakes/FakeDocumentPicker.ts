import type { DocumentPicker } from '@/services/transfer/documentPicker';

export class FakeDocumentPicker implements DocumentPicker {}
