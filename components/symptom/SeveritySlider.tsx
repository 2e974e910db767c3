import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Card, Row, sizes, Text, useTheme } from '../../design-system';
import { getSeverityLabel } from '../../domain/symptoms/descriptions';
import { MAX_SEVERITY } from '../../domain/symptoms/symptom';

/** Without these, a screen reader announces the value as a percentage. */
const SEVERITY_TEXTS = Array.from({ length: MAX_SEVERITY + 1 }, (_, severity) => String(severity));

interface SeveritySliderProps {
  /** Null until the user has touched the slider. */
  value: number | null;
  onChange: (severity: number) => void;
}

export function SeveritySlider({ value, onChange }: SeveritySliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card gap="xxs">
      <Row gap="sm" align="baseline" justify="space-between">
        <Row gap="xs" align="baseline">
          <Text variant="display" color={value === null ? 'secondary' : 'primary'}>
            {value ?? '–'}
          </Text>
          <Text variant="caption" color="secondary" isCompact>
            of {MAX_SEVERITY}
          </Text>
        </Row>
        <Text
          variant={value === null ? 'caption' : 'bodyStrong'}
          color={value === null ? 'secondary' : 'symptom'}
          isCompact
        >
          {value === null ? 'Slide to rate it' : getSeverityLabel(value)}
        </Text>
      </Row>
      <Slider
        accessibilityLabel="Severity"
        accessibilityUnits="points"
        accessibilityIncrements={SEVERITY_TEXTS}
        aria-valuemin={0}
        aria-valuemax={MAX_SEVERITY}
        aria-valuenow={value ?? 0}
        tapToSeek
        step={1}
        minimumValue={0}
        maximumValue={MAX_SEVERITY}
        value={value ?? 0}
        onValueChange={onChange}
        onSlidingComplete={onChange}
        minimumTrackTintColor={colors.symptom.fill}
        maximumTrackTintColor={colors.neutral.fill}
        thumbTintColor={colors.symptom.fill}
        style={{ height: sizes.touchTarget }}
      />
      <Row justify="space-between">
        <Text variant="micro" color="secondary">
          None
        </Text>
        <Text variant="micro" color="secondary">
          Worst
        </Text>
      </Row>
    </Card>
  );
}
