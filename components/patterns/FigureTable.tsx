import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ListCard, Row, spacing, Text } from '../../design-system';

interface FigureRow {
  key: string;
  label: string;
  detail?: string;
  /** One for each column. */
  values: readonly (string | number)[];
}

interface FigureTableProps {
  columnTitles: readonly string[];
  rows: readonly FigureRow[];
}

/** A card of labelled rows with two or three figures each. Screen readers hear each figure with its column. */
export function FigureTable({ columnTitles, rows }: FigureTableProps): ReactElement {
  return (
    <ListCard>
      <Row aria-hidden gap="xxs" align="flex-end" justify="flex-end" style={styles.row}>
        {columnTitles.map((title) => (
          <Text key={title} variant="micro" color="secondary" align="right" isCompact style={styles.cell}>
            {title}
          </Text>
        ))}
      </Row>
      {rows.map(({ key, label, detail, values }) => (
        <Row key={key} accessible gap="xxs" style={styles.row}>
          <Column fill>
            <Text variant="captionStrong">{label}</Text>
            {detail && (
              <Text variant="caption" color="secondary">
                {detail}
              </Text>
            )}
          </Column>
          {columnTitles.map((title, index) => (
            <Text
              key={title}
              accessibilityLabel={`${title}: ${values[index]}`}
              align="right"
              isCompact
              style={styles.cell}
            >
              {values[index]}
            </Text>
          ))}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + spacing.xxs },
  cell: { width: '18%', fontVariant: ['tabular-nums'] },
});
