import type { Href } from 'expo-router';
import { getFindingId, type Finding, type PatternReport } from '../../domain/patterns/report';

export function getFindingRoute(report: PatternReport, finding: Finding): Href {
  return { pathname: '/finding/[id]', params: { id: getFindingId(finding), days: report.days.length } };
}
