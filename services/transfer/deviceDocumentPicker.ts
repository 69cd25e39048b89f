import type { DocumentPicker } from './documentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {};
}
