import { useState } from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { Sheet } from '@/components/shared/Sheet';
import type { Entry } from '@/types/entry';

import { ShareForm } from './ShareForm';

export function ShareButton({ entry }: { entry: Entry }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton label="Share" icon="share-outline" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Share this entry" onClose={closeSheet}>
        <ShareForm entry={entry} onShared={closeSheet} />
      </Sheet>
    </>
  );
}
