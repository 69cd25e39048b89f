import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { StatusCard } from '@/components/shared/StatusCard';
import type { ExportedFile } from '@/services/transfer/exportFile';
import { formatCount, formatEntryCount } from '@/utils/text';

import { EncryptionNotice } from './EncryptionNotice';

interface ExportResultCardProps {
  file: ExportedFile;
  onShare: (file: ExportedFile) => void;
  onClose: () => void;
}

export function ExportResultCard({ file, onShare, onClose }: ExportResultCardProps) {
  return (
    <StatusCard
      icon="checkmark"
      title="Your file is ready"
      message={`${file.fileName}\n${formatEntryCount(file.entryCount)}`}
    >
      {file.omittedPhotoCount > 0 && (
        <Notice
          isError
          icon="image-outline"
          message={`The file leaves out ${formatCount(file.omittedPhotoCount, 'photo')} that could not be read.`}
        />
      )}
      <EncryptionNotice />
      <Button label="Save or share" icon="share-outline" onPress={() => onShare(file)} />
      <Button label="Done" variant="plain" isCompact onPress={onClose} />
    </StatusCard>
  );
}
