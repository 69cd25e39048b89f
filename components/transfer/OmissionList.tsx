import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Divider } from '@/components/shared/Divider';
import { CARD_GAP, RADIUS, SCREEN_PADDING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { Omission } from '@/types/transfer';
import { formatDate } from '@/utils/dateFormat';
import { createPreview, formatCount, formatInteger } from '@/utils/text';
import { OMISSION_MESSAGES } from '@/utils/transfer/transferMessages';

interface GroupHeading {
  title: string;
  explanation: string;
  omissionCount: number;
}

type ListItem = GroupHeading | Omission;

function buildListItems(omissions: Omission[]): ListItem[] {
  return Object.entries(OMISSION_MESSAGES).flatMap(([reason, message]): ListItem[] => {
    const group = omissions.filter((omission) => omission.reason === reason);
    return group.length === 0 ? [] : [{ ...message, omissionCount: group.length }, ...group];
  });
}

function isHeading(item: ListItem): item is GroupHeading {
  return 'title' in item;
}

function HeadingRow({ title, explanation, omissionCount }: GroupHeading) {
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <AppText role="heading" variant="cardTitle" style={styles.fill}>
          {title}
        </AppText>
        <AppText variant="control" color="accent">
          {formatInteger(omissionCount)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
    </View>
  );
}

function OmissionRow({ entry, photoCount }: Omission) {
  const locale = useLocale();
  const preview = createPreview(entry.text);
  return (
    <>
      <Divider />
      <View accessible style={styles.omission}>
        <View style={styles.line}>
          <AppText variant="control" style={styles.fill}>
            {entry.date === null ? entry.location : formatDate(entry.date, 'long', locale)}
          </AppText>
          {photoCount !== undefined && (
            <AppText variant="caption" color="textSecondary">
              loses {formatCount(photoCount, 'photo')}
            </AppText>
          )}
        </View>
        {preview !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {preview}
          </AppText>
        )}
      </View>
    </>
  );
}

/** `header`, then one card per reason. The list is virtualized: it can have thousands of rows. */
export function OmissionList({
  header,
  omissions,
}: {
  header: ReactElement;
  omissions: Omission[];
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const items = useMemo(() => buildListItems(omissions), [omissions]);
  const cardColors = { backgroundColor: colors.surface, borderColor: colors.border };

  const renderItem = ({ item, index }: { item: ListItem; index: number }) => {
    const nextItem = items[index + 1];
    const isLastOfGroup = !nextItem || isHeading(nextItem);
    return (
      <View style={isHeading(item) && styles.groupGap}>
        <View
          style={[
            styles.segment,
            cardColors,
            isHeading(item) && styles.firstSegment,
            isLastOfGroup && styles.lastSegment,
          ]}
        >
          {isHeading(item) ? <HeadingRow {...item} /> : <OmissionRow {...item} />}
        </View>
      </View>
    );
  };

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={(item) => (isHeading(item) ? 'heading' : 'omission')}
      ListHeaderComponent={header}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: insets.bottom + CARD_GAP,
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { paddingTop: 16, paddingBottom: 12, gap: 2 },
  omission: { paddingVertical: 10 },
  groupGap: { paddingTop: CARD_GAP },
  // Segments overlap by 1 pt, so that rounding leaves no gap between them.
  segment: { marginTop: -1, paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
