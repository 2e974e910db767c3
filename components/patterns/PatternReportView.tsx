import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Callout, Chip, ChipScroller, Section } from '../../design-system';
import { describeUncomparedSubgroups } from '../../domain/patterns/finding-text';
import { getFindingId, type Finding, type PatternReport } from '../../domain/patterns/report';
import { SUBGROUP_LABELS, SUBGROUPS, type Subgroup } from '../../domain/subgroups';
import { FindingCard } from './FindingCard';
import { PatternChart } from './PatternChart';
import { getFindingRoute } from '../../hooks/patterns/routes';

/** The most common trigger in blinded challenges. */
const DEFAULT_SUBGROUP = 'fructan';

export function PatternReportView({ report }: { report: PatternReport }): ReactElement {
  const router = useRouter();
  const [selectedSubgroup, setSelectedSubgroup] = useState<Subgroup | null>(null);
  const significantFindings = report.findings.filter(({ evidence }) => evidence === 'significant');
  const inconclusiveFindings = report.findings.filter(({ evidence }) => evidence === 'inconclusive');
  const uncomparedNotes = describeUncomparedSubgroups(report.uncomparedSubgroups);
  const chartSubgroup =
    selectedSubgroup ??
    significantFindings.find((finding) => 'subgroup' in finding)?.subgroup ??
    DEFAULT_SUBGROUP;

  function renderCard(finding: Finding): ReactElement {
    const openFinding = (): void => router.push(getFindingRoute(report, finding));
    return <FindingCard key={getFindingId(finding)} finding={finding} onOpen={openFinding} />;
  }

  return (
    <>
      {significantFindings.map(renderCard)}
      {significantFindings.length === 0 && inconclusiveFindings.length > 0 && (
        <Callout
          title={`Nothing stands out in ${report.days.length} days`}
          message="That does not rule a link out. More days, or a challenge, can show more."
        />
      )}
      <ChipScroller>
        {SUBGROUPS.map((subgroup) => (
          <Chip
            key={subgroup}
            role="radio"
            label={SUBGROUP_LABELS[subgroup]}
            isSelected={subgroup === chartSubgroup}
            onPress={() => setSelectedSubgroup(subgroup)}
          />
        ))}
      </ChipScroller>
      <PatternChart report={report} subgroup={chartSubgroup} />
      {inconclusiveFindings.length > 0 && (
        <Section title="Other comparisons">{inconclusiveFindings.map(renderCard)}</Section>
      )}
      {uncomparedNotes.length > 0 && (
        <Callout tone="neutral" title="Not compared" message={uncomparedNotes.join(' ')} />
      )}
    </>
  );
}
