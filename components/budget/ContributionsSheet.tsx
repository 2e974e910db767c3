import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, ListCard, ListRow, Section, StateView, TallSheet, Text, Tile } from '../../design-system';
import { formatRelativeDate } from '../../domain/calendar';
import { capitalizeFirstLetter, formatAmount, formatPortion } from '../../domain/format';
import { calculateLoad, listContributions } from '../../domain/meals/load';
import { getSubgroupNoun, SUBGROUP_LABELS, subgroupSchema, type Subgroup } from '../../domain/subgroups';
import { useDiaryDayQuery, type DiaryDay } from '../../hooks/useDiaryDay';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../providers/NowProvider';
import { NotFoundScreen } from '../app/RecoveryScreens';
import { QueryView } from '../shared/QueryView';
import { BudgetBar } from './BudgetGrid';

const SUBGROUP_DESCRIPTIONS: Record<Subgroup, string> = {
  fructose: 'Only the fructose that exceeds a food’s glucose counts. It is found in honey, apples and mango.',
  lactose: 'The sugar in milk, yoghurt and soft cheese.',
  fructan: 'Chains of fructose, found in wheat, rye, onion and garlic.',
  gos: 'Galacto-oligosaccharides, found in beans, lentils and some nuts.',
  sorbitol: 'A sugar alcohol found in stone fruit, apples, pears and sugar-free sweets.',
  mannitol: 'A sugar alcohol found in mushrooms, cauliflower and celery.',
};

function Contributions({ day, subgroup }: { day: DiaryDay; subgroup: Subgroup }): ReactElement {
  const items = day.meals.flatMap((meal) => meal.items);
  const contributions = listContributions(items, subgroup);
  const uncountedItems = items.filter(({ food }) => (food?.amountsG[subgroup] ?? null) === null);

  return (
    <>
      <Card>
        <BudgetBar subgroup={subgroup} load={calculateLoad(items)} limitG={day.limitsG[subgroup]} />
        <Text variant="caption" color="secondary">
          {SUBGROUP_DESCRIPTIONS[subgroup]}
        </Text>
      </Card>
      {contributions.length > 0 && (
        <Section title="Where it came from">
          <ListCard>
            {contributions.map(({ label, emoji, portionG, amountG }, index) => (
              <ListRow
                key={index}
                leading={<Tile emoji={emoji} />}
                title={label}
                subtitle={formatPortion(portionG)}
                trailing={<Text variant="bodyStrong">{formatAmount(amountG)} g</Text>}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {uncountedItems.length > 0 && (
        <Section title="Not counted" footnote="These have no estimate, so the total could be higher.">
          <ListCard>
            {uncountedItems.map(({ id, label, portionG }) => (
              <ListRow
                key={id}
                leading={<Tile icon="help-circle-outline" color="secondary" />}
                title={capitalizeFirstLetter(label)}
                subtitle={formatPortion(portionG)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {contributions.length + uncountedItems.length === 0 && (
        <StateView
          icon="leaf"
          title={`No ${getSubgroupNoun(subgroup)} logged`}
          message="Foods that add to this bar will be listed here."
        />
      )}
    </>
  );
}

export function ContributionsSheet(): ReactElement {
  const { data: subgroup } = subgroupSchema.safeParse(useLocalSearchParams().subgroup);
  const date = useSelectedDate();
  const today = useToday();
  const dayQuery = useDiaryDayQuery(date);
  if (!subgroup) return <NotFoundScreen />;

  return (
    <TallSheet title={`${SUBGROUP_LABELS[subgroup]} · ${formatRelativeDate(date, today)}`}>
      <QueryView query={dayQuery}>{(day) => <Contributions day={day} subgroup={subgroup} />}</QueryView>
    </TallSheet>
  );
}
