import { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Divider } from '@/components/shared/Divider';
import { IconButton } from '@/components/shared/IconButton';
import type { Guide } from '@/constants/guides';
import { useIsEditorCompact } from '@/hooks/useIsEditorCompact';
import { isBlank } from '@/utils/text';
import { insertPhrase } from '@/utils/textEditing';

import { EditorInput } from './EditorInput';

interface GuidedEntryProps {
  guide: Guide;
  /** Receives all answers as paragraphs, after every change. */
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function GuidedEntry({ guide, onChangeText, onClose }: GuidedEntryProps) {
  const isCompact = useIsEditorCompact();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState(guide.steps.map(() => ''));
  const { question, example, phrases } = guide.steps[stepIndex] ?? guide.steps[0];
  const answer = answers[stepIndex] ?? '';
  const isLastStep = stepIndex === guide.steps.length - 1;

  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  function changeAnswer(nextAnswer: string) {
    const nextAnswers = answers.map((other, index) => (index === stepIndex ? nextAnswer : other));
    setAnswers(nextAnswers);
    onChangeText(
      nextAnswers
        .map((text) => text.trim())
        .filter(Boolean)
        .join('\n\n'),
    );
  }

  const goBack = () => (stepIndex === 0 ? onClose() : setStepIndex(stepIndex - 1));
  const goForward = () => (isLastStep ? onClose() : setStepIndex(stepIndex + 1));

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!isCompact && (
          <View style={styles.header}>
            <AppText variant="overline" color="accent" style={styles.progress}>
              {guide.title} · {stepIndex + 1} of {guide.steps.length}
            </AppText>
            <IconButton
              label="Close guide"
              icon="close"
              color="textSecondary"
              isPlain
              onPress={onClose}
            />
          </View>
        )}
        <View style={[styles.question, isCompact && styles.compactQuestion]}>
          <AppText role="heading" variant={isCompact ? 'cardTitle' : 'heading'}>
            {question}
          </AppText>
        </View>
        <EditorInput
          aria-label="Your answer"
          autoFocus
          value={answer}
          placeholder={`For example: “${example}”`}
          onChangeText={changeAnswer}
          style={styles.answer}
        />
        {phrases && (
          <View style={styles.phrases}>
            {phrases.map((phrase) => (
              <Chip
                key={phrase}
                label={phrase}
                icon="add"
                onPress={() => changeAnswer(insertPhrase(answer, answer.length, phrase).text)}
              />
            ))}
          </View>
        )}
      </ScrollView>
      <Divider />
      <View style={styles.footer}>
        <Button label="Back" variant="plain" isCompact onPress={goBack} />
        {isBlank(answer) ? (
          <Button label="Skip" variant="tinted" isCompact onPress={goForward} />
        ) : (
          <Button label={isLastStep ? 'Done' : 'Next'} isCompact onPress={goForward} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    paddingTop: 6,
    paddingLeft: 20,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  progress: { flex: 1 },
  question: { paddingHorizontal: 20 },
  compactQuestion: { paddingTop: 12 },
  answer: { flexGrow: 1, flexBasis: 0, minHeight: 88, paddingVertical: 10 },
  phrases: {
    paddingHorizontal: 16,
    paddingBottom: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
  },
  footer: {
    paddingVertical: 8,
    paddingRight: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
