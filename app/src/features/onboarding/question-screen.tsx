import { useEffect, useState, type ReactNode } from 'react';
import { useSession } from '../../data/app-services';
import { useRegion } from '../../data/region';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { UNANSWERED, useAnswers, type Answers } from './answers';
import { finishOnboarding } from './finish';
import { QUESTIONS } from './questions';

export function QuestionScreen({ navigation, route }: ScreenProps<'OnboardingQuestion'>): ReactNode {
  const session = useSession();
  const { records } = useUserData();
  const [region] = useRegion();
  const [answers, answer] = useAnswers();
  const [tried, setTried] = useState(false);
  const finish = useAction((given: Answers) => finishOnboarding(session, records, given, region));

  const step = Number(route.params.step);
  // After a reload, or by a typed address, there is no consent to go on from.
  const question = answers.consent ? QUESTIONS[step - 1] : undefined;
  useEffect(() => {
    if (!question) navigation.popTo('Onboarding');
  }, [question, navigation]);
  if (!question) return null;

  const { field, schema, required, title, intro, Control } = question;
  const problem = schema.safeParse(answers[field]).error?.issues[0]?.message;
  const isLast = step === QUESTIONS.length;

  function goOn(given: Answers): void {
    answer(given);
    if (isLast) void finish.run(given);
    else navigation.push('OnboardingQuestion', { step: String(step + 1) });
  }

  function next(): void {
    setTried(true);
    if (!problem) goOn(answers);
  }

  return (
    <Screen
      eyebrow={`Question ${step} of ${QUESTIONS.length}`}
      title={title(answers.name.trim())}
      intro={intro}
    >
      <Control answers={answers} answer={answer} error={tried ? problem : undefined} next={next} />
      <Stack>
        <Notice tone="danger" text={finish.error} />
        <Button kind="main" label={isLast ? 'Finish' : 'Continue'} busy={finish.busy} onPress={next} />
        {!required && (
          <Button
            kind="quiet"
            label="Skip this question"
            onPress={() => goOn({ ...answers, [field]: UNANSWERED[field] })}
            style={{ alignSelf: 'center' }}
          />
        )}
      </Stack>
    </Screen>
  );
}
