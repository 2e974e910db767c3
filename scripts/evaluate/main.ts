// Usage: npm run evaluate -- <directory of test inputs> [name ...]
import { printReport, selectReports, type ReportRow } from '../report';
import { evaluateParsing } from './parsing';
import { evaluatePatterns } from './patterns';
import { evaluatePhotos } from './photos';
import { evaluateProducts } from './products';
import { evaluateRatings } from './ratings';
import { evaluateRecipes } from './recipes';
import { evaluateSearch } from './search';

const EVALUATIONS: Record<string, (inputDirectory: string) => Promise<ReportRow[]>> = {
  ratings: evaluateRatings,
  search: evaluateSearch,
  parsing: evaluateParsing,
  recipes: evaluateRecipes,
  products: evaluateProducts,
  photos: evaluatePhotos,
  patterns: evaluatePatterns,
};

async function runEvaluations([inputDirectory, ...names]: string[]): Promise<void> {
  if (!inputDirectory) throw new Error('usage: npm run evaluate -- <inputDirectory> [name ...]');
  for (const [name, evaluate] of selectReports(EVALUATIONS, names)) {
    printReport(name, await evaluate(inputDirectory));
  }
}

void runEvaluations(process.argv.slice(2));
