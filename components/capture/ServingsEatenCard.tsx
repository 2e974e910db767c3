import type { ReactElement } from 'react';
import { Card, FieldError, IconButton, Row, SectionHeader, TextInput } from '../../design-system';
import { stepServings } from '../../domain/capture/recipe-form';

const LABEL = 'Servings you ate';

interface ServingsEatenCardProps {
  servingsText: string;
  error: string | undefined;
  onChange: (servingsText: string) => void;
}

export function ServingsEatenCard({ servingsText, error, onChange }: ServingsEatenCardProps): ReactElement {
  return (
    <Card gap="xs">
      <SectionHeader title={LABEL} />
      <Row gap="sm">
        <TextInput
          label={LABEL}
          variant="display"
          inputMode="decimal"
          selectTextOnFocus
          value={servingsText}
          onChangeText={onChange}
          style={{ flex: 1 }}
        />
        <IconButton
          icon="minus"
          label="Half a serving less"
          background="page"
          onPress={() => onChange(stepServings(servingsText, -1))}
        />
        <IconButton
          icon="plus"
          label="Half a serving more"
          background="page"
          onPress={() => onChange(stepServings(servingsText, 1))}
        />
      </Row>
      <FieldError message={error} />
    </Card>
  );
}
