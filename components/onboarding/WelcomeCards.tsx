import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { RatingScale } from '@/components/shared/RatingScale';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const PAGES: { title: string; message: string; example: ReactNode }[] = [
  {
    title: 'Praise yourself, once a day',
    message: 'Write down one thing you did well, the way you would tell a good friend.',
    example: (
      <AppText variant="entryPreview">
        “I was tired and still cooked a proper dinner. Well done, me.”
      </AppText>
    ),
  },
  {
    title: 'Small wins count',
    message: 'It does not have to be impressive. If it took something from you, it belongs here.',
    example: (
      <AppText variant="entryPreview">
        “I answered the message I had been avoiding since Monday.”
      </AppText>
    ),
  },
  {
    title: 'Every entry earns a star',
    message: 'One star is already a success. Write a little more, and more appear.',
    example: <RatingScale />,
  },
];

export function WelcomeCards() {
  const { colors } = useTheme();
  const pageWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const scrollToPage = (index: number) => scrollRef.current?.scrollTo({ x: index * pageWidth });

  return (
    <View style={styles.pager}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {PAGES.map((page, index) => (
          <View
            key={page.title}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width: pageWidth }]}
          >
            <Card style={styles.card}>
              <AppText variant="overline" color="accent">
                {index + 1} of {PAGES.length}
              </AppText>
              <AppText role="heading" variant="heading">
                {page.title}
              </AppText>
              <AppText color="textSecondary">{page.message}</AppText>
              <View style={[styles.example, { backgroundColor: colors.accentTint }]}>
                {page.example}
              </View>
              <View style={styles.controls}>
                <IconButton
                  label="Previous card"
                  icon="chevron-back"
                  color="accent"
                  isPlain
                  isDisabled={index === 0}
                  onPress={() => scrollToPage(index - 1)}
                />
                <View style={styles.dots}>
                  {PAGES.map((dotPage) => (
                    <View
                      key={dotPage.title}
                      style={[
                        styles.dot,
                        dotPage === page
                          ? [styles.currentDot, { backgroundColor: colors.accent }]
                          : { backgroundColor: colors.track },
                      ]}
                    />
                  ))}
                </View>
                <IconButton
                  label="Next card"
                  icon="chevron-forward"
                  color="accent"
                  isPlain
                  isDisabled={index === PAGES.length - 1}
                  onPress={() => scrollToPage(index + 1)}
                />
              </View>
            </Card>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -SCREEN_PADDING },
  page: { flexGrow: 1, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 16 },
  card: { flexGrow: 1, padding: 22, paddingBottom: 4, gap: 8 },
  example: {
    flexGrow: 1,
    marginTop: 4,
    padding: 14,
    borderRadius: RADIUS.field,
    justifyContent: 'center',
  },
  controls: {
    marginHorizontal: -12,
    marginTop: -4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  currentDot: { width: 20 },
});
