import { DEFAULT_LIMITS_G } from '../../domain/budget';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Subgroup, SubgroupTotals } from '../../domain/subgroups';
import type { Queries } from '../database';
import { budgets, settings } from '../schema/settings';

const SETTINGS_ROW_ID = 1;

export async function getSettings(queries: Queries): Promise<Settings> {
  const [row] = await queries.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...row?.values };
}

export async function updateSettings(queries: Queries, changes: Partial<Settings>): Promise<void> {
  const [row] = await queries.select().from(settings);
  const values = { ...row?.values, ...changes };
  await queries
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, values })
    .onConflictDoUpdate({ target: settings.id, set: { values } });
}

export async function getLimits(queries: Queries): Promise<SubgroupTotals> {
  const limitsG = { ...DEFAULT_LIMITS_G };
  for (const { subgroup, dailyLimitG } of await queries.select().from(budgets))
    limitsG[subgroup] = dailyLimitG;
  return limitsG;
}

export async function saveLimit(queries: Queries, subgroup: Subgroup, dailyLimitG: number): Promise<void> {
  await queries
    .insert(budgets)
    .values({ subgroup, dailyLimitG })
    .onConflictDoUpdate({ target: budgets.subgroup, set: { dailyLimitG } });
}
