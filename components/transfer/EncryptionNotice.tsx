import { Notice } from '@/components/shared/Notice';

export function EncryptionNotice() {
  return (
    <Notice
      icon="lock-open-outline"
      message="Exported files are not encrypted. Anyone who has the file can read it."
    />
  );
}
