import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { Queries } from '../../db/database';
import { deleteSymptom, findSymptom, listSymptoms, saveSymptom } from '../../db/repositories/symptoms';
import type { DateRange } from '../../domain/calendar';
import { formatList } from '../../domain/format';
import { SYMPTOM_LABELS, type Symptom } from '../../domain/symptoms/symptom';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useDiaryAction, useDiaryQuery } from '../useDiary';
import { useUndoToast } from '../useUndoToast';

interface SymptomChange {
  /** The stored symptoms that are edited or deleted. */
  previous: Symptom[];
  /** The symptoms that replace them. */
  next: Symptom[];
}

export function useSymptomsQuery(range: DateRange): UseQueryResult<Symptom[]> {
  return useDiaryQuery(queryKeys.weekSymptoms(range), (queries) => listSymptoms(queries, range));
}

export function useSymptomQuery(symptomId: string): UseQueryResult<Symptom | null> {
  return useDiaryQuery(queryKeys.symptom(symptomId), (queries) => findSymptom(queries, symptomId));
}

async function applyChange(queries: Queries, { previous, next }: SymptomChange): Promise<void> {
  for (const { id } of previous) await deleteSymptom(queries, id);
  for (const symptom of next) await saveSymptom(queries, symptom);
}

function describeChange({ previous, next }: SymptomChange): string {
  const [verb, symptoms] = next.length === 0 ? ['deleted', previous] : ['saved', next];
  if (symptoms[0]?.type === 'none') return `“No symptoms” ${verb}`;
  const labels = symptoms.map(({ type }, index) =>
    index === 0 ? SYMPTOM_LABELS[type] : SYMPTOM_LABELS[type].toLowerCase(),
  );
  return `${formatList(labels)} ${verb}`;
}

/** Adds, edits or deletes symptoms, and offers Undo. */
export function useChangeSymptoms(): UseMutationResult<void, Error, SymptomChange> {
  const { database, haptics } = useServices();
  const showUndoToast = useUndoToast();
  return useDiaryAction(async (change: SymptomChange) => {
    await database.runTransaction((queries) => applyChange(queries, change));
    haptics.playFeedback('success');
    showUndoToast(describeChange(change), () =>
      database.runTransaction((queries) =>
        applyChange(queries, { previous: change.next, next: change.previous }),
      ),
    );
  });
}
