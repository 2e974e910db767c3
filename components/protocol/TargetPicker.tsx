import type { ReactElement } from 'react';
import { Chip, Row, Section, SegmentedControl } from '../../design-system';
import { FRUCTAN_SOURCES, type ChallengeTarget } from '../../domain/protocol/challenge';
import { FRUCTAN_SOURCE_LABELS } from '../../domain/protocol/labels';
import { SUBGROUP_LABELS, SUBGROUPS, type Subgroup } from '../../domain/subgroups';

interface TargetPickerProps {
  target: ChallengeTarget;
  getDefaultTarget: (subgroup: Subgroup) => ChallengeTarget;
  onChange: (target: ChallengeTarget) => void;
}

export function TargetPicker({ target, getDefaultTarget, onChange }: TargetPickerProps): ReactElement {
  return (
    <Section title="Subgroup">
      <Row role="radiogroup" aria-label="Subgroup" gap="sm" wrap>
        {SUBGROUPS.map((subgroup) => (
          <Chip
            key={subgroup}
            role="radio"
            label={SUBGROUP_LABELS[subgroup]}
            isSelected={subgroup === target.subgroup}
            onPress={() => onChange(subgroup === target.subgroup ? target : getDefaultTarget(subgroup))}
          />
        ))}
      </Row>
      {target.fructanSource && (
        <SegmentedControl
          label="Source of fructans"
          values={FRUCTAN_SOURCES}
          value={target.fructanSource}
          getLabel={(source) => FRUCTAN_SOURCE_LABELS[source]}
          onChange={(fructanSource) => onChange({ subgroup: 'fructan', fructanSource })}
        />
      )}
    </Section>
  );
}
