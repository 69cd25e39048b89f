import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { Divider } from '@/components/shared/Divider';
import { ListRow } from '@/components/shared/ListRow';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Sheet } from '@/components/shared/Sheet';
import { useEntryQuery } from '@/hooks/useEntryQuery';
import { listEntryYears } from '@/services/entries/entryRepository';

import { EncryptionNotice } from './EncryptionNotice';

const IMPORT_SOURCES = [
  { name: 'Day One', description: 'ZIP or JSON' },
  { name: 'Daylio, Presently', description: 'CSV export' },
  { name: 'Hanamaru', description: 'ZIP or CSV' },
  { name: 'A spreadsheet', description: 'CSV with date and text' },
];

interface ExportActions {
  onExportPdf: (year: number) => void;
  onExportZip: () => void;
}

/** `years` is latest first. */
function ExportCard({ years, onExportPdf, onExportZip }: ExportActions & { years: number[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [chosenYear, setChosenYear] = useState<number>();
  const year = chosenYear ?? years[0];
  return (
    <Card>
      <AppText role="heading" variant="cardTitle" style={styles.exportTitle}>
        Take your diary with you
      </AppText>
      <ListRow
        icon="book"
        label="Export a year as PDF"
        description="A book in your font and colour"
        isDisabled={year === undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Divider />
      <ListRow
        icon="archive"
        label="Export everything as ZIP"
        description="JSON, CSV and all your photos"
        isDisabled={year === undefined}
        onPress={onExportZip}
      />
      {year === undefined ? (
        <AppText variant="caption" color="textSecondary">
          You can export once you have written your first entry.
        </AppText>
      ) : (
        <>
          <View style={styles.notice}>
            <EncryptionNotice />
          </View>
          <Sheet isOpen={isSheetOpen} title="Choose a year" onClose={() => setIsSheetOpen(false)}>
            <View role="radiogroup" aria-label="Year" style={styles.years}>
              {years.map((option) => (
                <Chip
                  key={option}
                  label={String(option)}
                  isSelected={option === year}
                  onPress={() => setChosenYear(option)}
                />
              ))}
            </View>
            <Button
              label={`Export ${year}`}
              icon="book-outline"
              onPress={() => onExportPdf(year)}
            />
          </Sheet>
        </>
      )}
    </Card>
  );
}

function ImportCard({ onImport }: { onImport: () => void }) {
  return (
    <Card style={styles.importCard}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="cardTitle">
          Bring a diary in
        </AppText>
        <AppText variant="caption" color="textSecondary">
          You will see what is in the file first. Entries you already have are never replaced.
        </AppText>
      </View>
      <View style={styles.sources}>
        {IMPORT_SOURCES.map(({ name, description }) => (
          <View key={name} accessible style={styles.source}>
            <AppText variant="control">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
        ))}
      </View>
      <Button label="Import" icon="download-outline" onPress={onImport} />
    </Card>
  );
}

export function TransferMenu({ onImport, ...actions }: ExportActions & { onImport: () => void }) {
  const years = useEntryQuery(listEntryYears);
  if (years.status !== 'ready') return <QueryStatus result={years} />;
  return (
    <>
      <ExportCard years={years.data} {...actions} />
      <ImportCard onImport={onImport} />
    </>
  );
}

const styles = StyleSheet.create({
  exportTitle: { marginBottom: 4 },
  notice: { marginTop: 4 },
  years: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  importCard: { gap: 16 },
  introduction: { gap: 4 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  source: { flexBasis: '45%', flexGrow: 1 },
});
