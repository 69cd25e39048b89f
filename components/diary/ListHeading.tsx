import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';

/** Both texts use the primary color, because they scroll over every part of the wallpaper. */
export function ListHeading({ title, detail }: { title: string; detail: string }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <AppText variant="caption">{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 4,
    paddingTop: 4,
    paddingBottom: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
