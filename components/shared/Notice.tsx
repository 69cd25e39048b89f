import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ScalePressable } from './ScalePressable';

interface NoticeProps {
  icon: IconName;
  message: string;
  /** Errors are announced to screen readers. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A tinted message for use inside a card or sheet. */
export function Notice({ icon, message, isError, action, onDismiss }: NoticeProps) {
  const { colors } = useTheme();
  const color = isError ? 'danger' : 'accent';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View
      style={[styles.notice, { backgroundColor: isError ? colors.dangerTint : colors.accentTint }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <View style={styles.body}>
        <AppText
          role={isError ? 'alert' : undefined}
          variant="caption"
          style={[styles.message, action && styles.messageAboveAction]}
        >
          {message}
        </AppText>
        {action && (
          <ScalePressable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText variant="control" color={color}>
              {action.label}
            </AppText>
          </ScalePressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon="close"
          color="textSecondary"
          isPlain
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: 12, borderRadius: RADIUS.field, flexDirection: 'row' },
  icon: { paddingTop: 13 },
  body: { flex: 1, paddingLeft: 8, paddingRight: 12 },
  message: { paddingVertical: 13 },
  messageAboveAction: { paddingBottom: 0 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
