import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { RADIUS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { logError } from '@/services/logging';
import { showToast } from '@/store/toastStore';

interface CopyableValueProps {
  label: string;
  value: string;
  /** Omits the tinted box, for use as a row of a `ListCard`. */
  isPlain?: boolean;
}

export function CopyableValue({ label, value, isPlain }: CopyableValueProps) {
  const { colors } = useTheme();
  const { clipboard } = useServices();

  async function copyValue() {
    try {
      await clipboard.copyText(value);
      showToast({ message: `${label} copied` });
    } catch (error) {
      logError(error);
      showToast({ message: 'That could not be copied. Please write it down instead.' });
    }
  }

  return (
    <View style={[styles.row, !isPlain && [styles.box, { backgroundColor: colors.accentTint }]]}>
      <View style={styles.texts}>
        <AppText variant="overline" color="textSecondary">
          {label}
        </AppText>
        <AppText selectable variant="cardTitle" style={styles.value}>
          {value}
        </AppText>
      </View>
      <IconButton
        label={`Copy ${label}`}
        icon="copy-outline"
        color="accent"
        isPlain
        onPress={copyValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center' },
  box: { paddingLeft: 14, paddingRight: 4, borderRadius: RADIUS.field },
  texts: { flex: 1, gap: 2 },
  value: { fontSize: 17, lineHeight: 24 },
});
