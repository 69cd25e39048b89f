import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { StatusCard } from '@/components/shared/StatusCard';
import { useLocale } from '@/hooks/useLocale';
import type { PreparedImport } from '@/services/transfer/prepareImport';
import { formatEntryCount } from '@/utils/text';
import {
  describeIgnoredColumns,
  describeOmissions,
  describePlan,
} from '@/utils/transfer/importSummary';
import { FORMAT_NAMES } from '@/utils/transfer/transferMessages';

import { OmissionList } from './OmissionList';

interface ImportPreviewProps {
  preview: PreparedImport;
  onConfirm: (preview: PreparedImport) => void;
  onClose: () => void;
}

export function ImportPreview({ preview, onConfirm, onClose }: ImportPreviewProps) {
  const locale = useLocale();
  const { plan, format, document, ignoredColumns } = preview;
  const hasEntries = plan.entries.length > 0;
  const entryCountText = formatEntryCount(plan.entries.length);

  const summary = (
    <StatusCard
      icon="document-text-outline"
      title={hasEntries ? `${entryCountText} to add` : 'Nothing to add'}
      message={`${FORMAT_NAMES[format]} · ${document.name}`}
    >
      {describePlan(plan, locale).map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText color="textSecondary">{label}</AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
      {ignoredColumns.length > 0 && (
        <Notice icon="alert-circle-outline" message={describeIgnoredColumns(ignoredColumns)} />
      )}
      {plan.omissions.length > 0 && (
        <Notice icon="information-circle-outline" message={describeOmissions(plan.omissions)} />
      )}
      {hasEntries && <Button label={`Add ${entryCountText}`} onPress={() => onConfirm(preview)} />}
      {hasEntries ? (
        <Button label="Cancel" variant="plain" isCompact onPress={onClose} />
      ) : (
        <Button label="Done" variant="tinted" onPress={onClose} />
      )}
    </StatusCard>
  );
  return <OmissionList header={summary} omissions={plan.omissions} />;
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
