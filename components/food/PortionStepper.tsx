import type { ReactElement } from 'react';
import { Card, FieldError, IconButton, Row, Text, TextInput } from '../../design-system';
import { stepPortion } from '../../domain/foods/measures';
import { portionFieldSchema } from '../../domain/foods/portion';

/** The approximate width of a digit of the display text, to keep the unit next to the number. */
const DIGIT_WIDTH = 28;

interface PortionStepperProps {
  portionText: string;
  onChange: (portionText: string) => void;
}

export function PortionStepper({ portionText, onChange }: PortionStepperProps): ReactElement {
  const { data: portionG, error } = portionFieldSchema.safeParse(portionText);
  const applyStep = (direction: 1 | -1): void => onChange(String(stepPortion(portionG ?? 0, direction)));

  return (
    <Card gap="xs">
      <Row gap="sm">
        <Row fill gap="xs" align="baseline">
          <TextInput
            label="Portion in grams"
            variant="display"
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            allowFontScaling={false}
            maxLength={7}
            value={portionText}
            onChangeText={onChange}
            style={{ width: Math.max(portionText.length, 1.6) * DIGIT_WIDTH, flexShrink: 1 }}
          />
          <Text color="secondary">g</Text>
        </Row>
        <IconButton icon="minus" label="Less" background="page" onPress={() => applyStep(-1)} />
        <IconButton icon="plus" label="More" background="page" onPress={() => applyStep(1)} />
      </Row>
      <FieldError message={error?.issues[0]?.message} />
    </Card>
  );
}
