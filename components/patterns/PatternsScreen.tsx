import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TabScreen, TextButton } from '../../design-system';
import { DEFAULT_RANGE_DAY_COUNT, MIN_LOGGED_DAY_COUNT } from '../../domain/patterns/report';
import { usePatternReportQuery } from '../../hooks/patterns/usePatternReport';
import { QueryView } from '../shared/QueryView';
import { NotEnoughEntries } from './NotEnoughEntries';
import { PatternReportView } from './PatternReportView';
import { RangeControl } from './RangeControl';

export function PatternsScreen(): ReactElement {
  const router = useRouter();
  const [dayCount, setDayCount] = useState(DEFAULT_RANGE_DAY_COUNT);
  const reportQuery = usePatternReportQuery(dayCount);

  return (
    <TabScreen
      title="Patterns"
      headerRight={<TextButton label="Appointment summary" onPress={() => router.push('/appointment')} />}
      subheader={<RangeControl dayCount={dayCount} onChange={setDayCount} />}
    >
      <QueryView query={reportQuery}>
        {(report) =>
          report.loggedDayCount < MIN_LOGGED_DAY_COUNT ? (
            <NotEnoughEntries report={report} />
          ) : (
            <PatternReportView report={report} />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
