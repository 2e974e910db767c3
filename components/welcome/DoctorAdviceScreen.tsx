import type { ReactElement } from 'react';
import { DISCLAIMER, RED_FLAG_SIGNS } from '../../constants/medical-advice';
import { Callout, Screen, TextCard } from '../../design-system';

export function DoctorAdviceScreen(): ReactElement {
  return (
    <Screen title="When to see a doctor">
      <Callout title="Medical disclaimer" message={DISCLAIMER} />
      <TextCard title="See a doctor first if you have" bullets={RED_FLAG_SIGNS} />
      <TextCard
        title="Ask for a coeliac test before you start"
        paragraphs={['The test needs gluten in your diet, and this diet cuts down on wheat.']}
      />
      <TextCard
        title="Work with a dietitian"
        paragraphs={[
          'This matters most for children, for anyone who is unwell or frail, and for anyone who has had an eating disorder or feels anxious about food.',
          'Elimination is meant to last 2 to 6 weeks. The aim is to find what you can eat.',
        ]}
      />
    </Screen>
  );
}
