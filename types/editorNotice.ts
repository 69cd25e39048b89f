/** Why voice entry or adding a photo did not work. */
export type EditorNoticeKind =
  | 'microphoneDenied'
  | 'dictationOffline'
  | 'dictationUnavailable'
  | 'cameraDenied'
  | 'libraryDenied'
  | 'pickerFailed'
  | 'imageUnreadable'
  | 'diskFull';
