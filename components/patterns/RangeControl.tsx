import type { ReactElement } from 'react';
import { SegmentedControl } from '../../design-system';
import { RANGE_DAY_COUNTS, type RangeDayCount } from '../../domain/patterns/report';

interface RangeControlProps {
  dayCount: RangeDayCount;
  onChange: (dayCount: RangeDayCount) => void;
}

export function RangeControl({ dayCount, onChange }: RangeControlProps): ReactElement {
  return (
    <SegmentedControl
      label="Date range"
      values={RANGE_DAY_COUNTS}
      value={dayCount}
      getLabel={(value) => `${value} days`}
      onChange={onChange}
    />
  );
}
