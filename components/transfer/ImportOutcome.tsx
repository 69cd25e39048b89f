import { Button } from '@/components/shared/Button';
import { StatusCard } from '@/components/shared/StatusCard';
import type { ImportResult } from '@/types/transfer';
import { formatCount, formatEntryCount } from '@/utils/text';

import { OmissionList } from './OmissionList';

interface ImportOutcomeProps {
  result: ImportResult;
  onOpenDiary: () => void;
  onClose: () => void;
}

export function ImportOutcome({ result, onOpenDiary, onClose }: ImportOutcomeProps) {
  const { entryCount, photoCount, omissions } = result;
  const photoText = photoCount > 0 ? `, with ${formatCount(photoCount, 'photo')}` : '';
  const summary = (
    <StatusCard
      icon="checkmark"
      title={`${formatEntryCount(entryCount)} added`}
      message={`Your writing is in your diary${photoText}.`}
    >
      <Button label="Open Diary" onPress={onOpenDiary} />
      <Button label="Done" variant="plain" isCompact onPress={onClose} />
    </StatusCard>
  );
  return <OmissionList header={summary} omissions={omissions} />;
}
