import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard, Row, spacing, Text } from '../../design-system';
import type { DiarySummary } from '../../domain/backup/summary';
import { formatFullDate } from '../../domain/calendar';

interface SummaryColumn {
  /** Shown above the values when there are several columns. */
  title?: string;
  summary: DiarySummary;
}

function formatNumber(count: number): string {
  return count.toLocaleString('en-GB');
}

const ROWS: readonly { label: string; formatValue: (summary: DiarySummary) => string }[] = [
  { label: 'Meals', formatValue: ({ mealCount }) => formatNumber(mealCount) },
  { label: 'Symptoms', formatValue: ({ symptomCount }) => formatNumber(symptomCount) },
  {
    label: 'First entry',
    formatValue: ({ entryRange }) => (entryRange ? formatFullDate(entryRange.startDate) : 'None'),
  },
  {
    label: 'Last entry',
    formatValue: ({ entryRange }) => (entryRange ? formatFullDate(entryRange.endDate) : 'None'),
  },
  { label: 'Photos', formatValue: ({ photoCount }) => formatNumber(photoCount) },
  { label: 'Challenges', formatValue: ({ challengeCount }) => formatNumber(challengeCount) },
  { label: 'Tolerance notes', formatValue: ({ toleranceNoteCount }) => formatNumber(toleranceNoteCount) },
  { label: 'My foods', formatValue: ({ customFoodCount }) => formatNumber(customFoodCount) },
];

/** The counts and dates of one diary, or of two side by side. */
export function SummaryTable({ columns }: { columns: readonly SummaryColumn[] }): ReactElement {
  return (
    <ListCard>
      {columns.length > 1 && (
        <Row gap="sm" aria-hidden style={styles.row}>
          <Text style={styles.cell} />
          {columns.map(({ title }) => (
            <Text key={title} variant="captionStrong" color="secondary" align="right" style={styles.cell}>
              {title}
            </Text>
          ))}
        </Row>
      )}
      {ROWS.map(({ label, formatValue }) => (
        <Row key={label} gap="sm" accessible style={styles.row}>
          <Text variant="caption" color="secondary" style={styles.cell}>
            {label}
          </Text>
          {columns.map(({ title = '', summary }) => (
            <Text
              key={title}
              accessibilityLabel={`${title} ${formatValue(summary)}`.trim()}
              variant="captionStrong"
              align="right"
              style={styles.cell}
            >
              {formatValue(summary)}
            </Text>
          ))}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + spacing.xxs },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
});
