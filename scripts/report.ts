/** One measured figure of `npm run evaluate` or `npm run bench`. */
export interface ReportRow {
  metric: string;
  result: string;
  target?: string;
}

/** Formats as "93.4% (442/473)". */
export function formatShare(count: number, totalCount: number): string {
  return `${((count / totalCount) * 100).toFixed(1)}% (${count}/${totalCount})`;
}

export function printReport(title: string, rows: readonly ReportRow[]): void {
  const metricWidth = Math.max(...rows.map(({ metric }) => metric.length));
  console.log(`\n${title}`);
  for (const { metric, result, target } of rows) {
    console.log(`  ${metric.padEnd(metricWidth)}  ${result}${target ? `  (target: ${target})` : ''}`);
  }
}

/** Returns the entries of `reports` that `names` lists, or all of them when it is empty. */
export function selectReports<Report>(
  reports: Record<string, Report>,
  names: readonly string[],
): [string, Report][] {
  const unknownName = names.find((name) => !Object.hasOwn(reports, name));
  if (unknownName) {
    throw new RangeError(`name must be one of ${Object.keys(reports).join(', ')}, received ${unknownName}`);
  }
  return Object.entries(reports).filter(([name]) => names.length === 0 || names.includes(name));
}
