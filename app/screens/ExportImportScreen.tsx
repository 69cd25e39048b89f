import { usePreventRemove } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ExportResultCard } from '@/components/transfer/ExportResultCard';
import { ImportOutcome } from '@/components/transfer/ImportOutcome';
import { ImportPreview } from '@/components/transfer/ImportPreview';
import { TransferMenu } from '@/components/transfer/TransferMenu';
import { TransferStatusCard } from '@/components/transfer/TransferStatusCard';
import { useDiaryExport } from '@/hooks/useDiaryExport';
import { useDiaryImport } from '@/hooks/useDiaryImport';
import { useTransferRunner } from '@/hooks/useTransferRunner';
import { showDialog } from '@/store/dialogStore';
import type { StackScreenProps } from '@/types/navigation';

export function ExportImportScreen({ navigation }: StackScreenProps<'ExportImport'>) {
  const runner = useTransferRunner();
  const exporter = useDiaryExport(runner);
  const importer = useDiaryImport(runner);

  usePreventRemove(runner.status?.state === 'running', async ({ data }) => {
    const actionId = await showDialog({
      title: 'Stop and leave?',
      message: 'This has not finished yet. You can start it again later.',
      actions: [
        { id: 'stay', label: 'Keep going', variant: 'primary' },
        { id: 'stop', label: 'Stop', variant: 'plain' },
      ],
    });
    if (actionId === 'stop') navigation.dispatch(data.action);
  });

  const header = <ScreenHeader title="Export and import" onBack={navigation.goBack} />;

  if (runner.status) {
    return (
      <Screen header={header}>
        <TransferStatusCard
          status={runner.status}
          onCancel={runner.cancelTask}
          onClose={runner.dismissFailure}
        />
      </Screen>
    );
  }
  if (importer.preview) {
    return (
      <Screen header={header} layout="list">
        <ImportPreview
          preview={importer.preview}
          onConfirm={importer.confirmImport}
          onClose={importer.closeImport}
        />
      </Screen>
    );
  }
  if (importer.result) {
    return (
      <Screen header={header} layout="list">
        <ImportOutcome
          result={importer.result}
          onOpenDiary={() => navigation.popTo('Tabs', { screen: 'Diary' })}
          onClose={importer.closeImport}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {exporter.file ? (
        <ExportResultCard
          file={exporter.file}
          onShare={exporter.shareFile}
          onClose={exporter.closeExport}
        />
      ) : (
        <TransferMenu
          onExportPdf={exporter.exportPdf}
          onExportZip={exporter.exportZip}
          onImport={importer.chooseFile}
        />
      )}
    </Screen>
  );
}
