import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button, type ButtonKind } from './button';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question<Answer extends string> {
  title: string;
  text: string;
  answers: Partial<Record<Answer, string>>;
  kind?: ButtonKind;
  /** The way out, which changes nothing. */
  dismiss?: string;
}

const useQuestion = create<{ open?: (Question<string> & { settle(answer?: string): void }) | undefined }>(
  () => ({}),
);

/** Asks in the app's own dialog, which also works on the web. Undefined when it is dismissed. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | undefined> {
  dismissQuestion();
  return new Promise((resolve) => {
    function settle(answer?: string): void {
      useQuestion.setState({ open: undefined });
      resolve(answer as Answer | undefined);
    }
    useQuestion.setState({ open: { ...question, settle } });
  });
}

/** A question belongs to the screen that asked it. */
export const dismissQuestion = (): void => useQuestion.getState().open?.settle();

export function QuestionHost(): ReactNode {
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const { title, text, answers, kind = 'danger', dismiss = 'Go back', settle } = question;
  return (
    <Sheet topmost title={title} onClose={() => settle()}>
      <Text color="quiet">{text}</Text>
      <Column gap="s">
        {Object.entries(answers).map(
          ([answer, label]) =>
            label && <Button key={answer} kind={kind} label={label} onPress={() => settle(answer)} />,
        )}
        <Button label={dismiss} onPress={() => settle()} />
      </Column>
    </Sheet>
  );
}
