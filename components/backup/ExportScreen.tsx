import { useState, type ReactElement } from 'react';
import {
  Button,
  ListCard,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  StateView,
  Tile,
  useGoBack,
} from '../../design-system';
import type { DecimalSeparator } from '../../domain/backup/csv';
import { EXPORT_PERIODS, limitToPeriod, type ExportPeriod } from '../../domain/backup/export-period';
import { formatFullDate } from '../../domain/calendar';
import { useDiarySummaryQuery, useExportCsv } from '../../hooks/backup/useBackup';
import { useToday } from '../../providers/NowProvider';
import { QueryView } from '../shared/QueryView';
import { ProgressScreen } from './ProgressScreen';
import { SavedFilesScreen } from './SavedFilesScreen';
import { SaveErrorScreen } from './SaveErrorScreen';

const TITLE = 'Export';
const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

const FILES = [
  {
    icon: 'silverware-fork-knife',
    title: 'Meals',
    subtitle: 'One row for each food, with its time, portion, six amounts and your notes',
  },
  {
    icon: 'chart-bubble',
    title: 'Symptoms',
    subtitle: 'One row for each symptom, with its time, severity, stool form and your notes',
  },
  {
    icon: 'calendar-blank-outline',
    title: 'Daily totals',
    subtitle: 'One row for each day, with six totals, items not counted and the worst severity',
  },
] as const;

function getLocaleDecimalSeparator(): DecimalSeparator {
  return (0.5).toLocaleString().includes(',') ? ',' : '.';
}

export function ExportScreen(): ReactElement {
  const today = useToday();
  const goBack = useGoBack();
  const summaryQuery = useDiarySummaryQuery();
  const { mutation, percent, cancelTask } = useExportCsv();
  const [period, setPeriod] = useState<ExportPeriod>('all');
  const [decimalSeparator, setDecimalSeparator] = useState(getLocaleDecimalSeparator);

  const range = limitToPeriod(summaryQuery.data?.entryRange ?? null, period, today);
  function saveFiles(): void {
    if (range) mutation.mutate({ range, decimalSeparator });
  }

  if (percent !== null) {
    return <ProgressScreen title={TITLE} label="Saving your files" percent={percent} onCancel={cancelTask} />;
  }
  if (mutation.isError) {
    return (
      <SaveErrorScreen
        title={TITLE}
        heading="The files were not saved"
        error={mutation.error}
        onRetry={saveFiles}
      />
    );
  }
  if (mutation.data) {
    return (
      <SavedFilesScreen
        title={TITLE}
        heading="Files saved"
        message="Open them in any spreadsheet app."
        fileNames={mutation.data}
      />
    );
  }
  if (!summaryQuery.data?.entryRange) {
    return (
      <Screen title={TITLE}>
        <QueryView query={summaryQuery}>
          {() => (
            <StateView
              icon="table-large"
              title="Nothing to export yet"
              message="Log a meal or a symptom, and it will be ready to export here."
            >
              <Button label="Back to Settings" variant="secondary" onPress={goBack} />
            </StateView>
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button label="Save 3 files" isDisabled={!range} isLoading={mutation.isPending} onPress={saveFiles} />
      }
    >
      <Section
        title="Period"
        footnote={
          range
            ? `${formatFullDate(range.startDate)} to ${formatFullDate(range.endDate)}`
            : 'Nothing was logged in this period.'
        }
      >
        <SegmentedControl
          label="Period"
          values={EXPORT_PERIODS}
          value={period}
          getLabel={(value) => (value === 'all' ? 'Everything' : `${value} days`)}
          onChange={setPeriod}
        />
      </Section>
      <Section
        title="Three CSV files"
        footnote="Unknown amounts are left empty. Photos and Health values are not included, and these files cannot be restored."
      >
        <ListCard>
          {FILES.map(({ icon, title, subtitle }) => (
            <ListRow key={title} title={title} subtitle={subtitle} leading={<Tile icon={icon} />} />
          ))}
        </ListCard>
      </Section>
      <Section title="Numbers" footnote="Choose the form that your spreadsheet uses.">
        <SegmentedControl
          label="Numbers"
          values={DECIMAL_SEPARATORS}
          value={decimalSeparator}
          getLabel={(value) => (value === '.' ? 'Point: 1.5' : 'Comma: 1,5')}
          onChange={setDecimalSeparator}
        />
      </Section>
    </Screen>
  );
}
