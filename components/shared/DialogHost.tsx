import { StyleSheet, View } from 'react-native';

import { useDialogStore } from '@/store/dialogStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { OverlayHeading } from './OverlayHeading';

export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  return (
    <DialogFrame label={dialog.title} onDismiss={() => dialog.close(null)}>
      <OverlayHeading title={dialog.title} isCentered />
      {dialog.message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {dialog.message}
        </AppText>
      )}
      <View style={styles.actions}>
        {dialog.actions.map(({ id, label, variant }) => (
          <Button key={id} label={label} variant={variant} onPress={() => dialog.close(id)} />
        ))}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 12, gap: 8 } });
