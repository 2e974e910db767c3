import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Screen } from '../../design-system';
import { DEFAULT_RANGE_DAY_COUNT, getFindingId, RANGE_DAY_COUNTS } from '../../domain/patterns/report';
import { usePatternReportQuery } from '../../hooks/patterns/usePatternReport';
import { getNewChallengeRoute } from '../../hooks/protocol/routes';
import { MissingRecordView } from '../shared/MissingRecordView';
import { QueryView } from '../shared/QueryView';
import { FindingDetailsView } from './FindingDetailsView';

export function FindingScreen(): ReactElement {
  const router = useRouter();
  const { id, days } = useLocalSearchParams<{ id: string; days?: string }>();
  const dayCount = RANGE_DAY_COUNTS.find((value) => String(value) === days) ?? DEFAULT_RANGE_DAY_COUNT;
  const reportQuery = usePatternReportQuery(dayCount);
  const finding = reportQuery.data?.findings.find((candidate) => getFindingId(candidate) === id);
  const subgroup = finding && 'subgroup' in finding ? finding.subgroup : null;

  return (
    <Screen
      title={`Last ${dayCount} days`}
      footer={
        subgroup && (
          <Button
            label="Check with a challenge"
            onPress={() => router.push(getNewChallengeRoute({ subgroup }))}
          />
        )
      }
    >
      <QueryView query={reportQuery}>
        {(report) =>
          finding ? (
            <FindingDetailsView report={report} finding={finding} />
          ) : (
            <MissingRecordView
              icon="chart-timeline-variant"
              title="Nothing to compare"
              message="These days do not have enough entries for this comparison."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
