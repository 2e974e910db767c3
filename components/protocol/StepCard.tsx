import type { ReactElement, ReactNode } from 'react';
import { Card, Column, SectionHeader, Text } from '../../design-system';
import { describeStep } from '../../domain/protocol/descriptions';
import type { NextStep } from '../../domain/protocol/next-step';
import { useToday } from '../../providers/NowProvider';

interface StepCardProps {
  step: NextStep;
  message: string | null;
  accessory?: ReactNode;
  children: ReactNode;
}

export function StepCard({ step, message, accessory, children }: StepCardProps): ReactElement {
  const today = useToday();
  return (
    <Card>
      <Column gap="sm">
        <SectionHeader title="Next step" accessory={accessory} />
        <Text role="heading" variant="heading">
          {describeStep(step, today)}
        </Text>
        {message && <Text color="secondary">{message}</Text>}
      </Column>
      {children}
    </Card>
  );
}
