import type { ReactElement } from 'react';
import { ListCard, ListRow, Section, TextButton } from '../../design-system';
import { formatAmount } from '../../domain/format';
import type { ChallengeProgress } from '../../domain/protocol/progress';
import { listBudgetOffers, type BudgetOffer } from '../../domain/protocol/results';
import { MAX_LIMIT_G } from '../../domain/budget';
import { getSubgroupNoun, SUBGROUP_LABELS } from '../../domain/subgroups';
import { useLimitsQuery, useSaveLimits } from '../../hooks/useSettings';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';

function explainOffer({ subgroup, toleratedAmountG, currentLimitG, offeredLimitG }: BudgetOffer): string {
  const amountText = `about ${formatAmount(toleratedAmountG)} g of ${getSubgroupNoun(subgroup)}`;
  return [
    subgroup === 'fructan'
      ? `The lowest amount you tolerated in the four challenges was ${amountText}.`
      : `The largest dose you tolerated had ${amountText}.`,
    toleratedAmountG > MAX_LIMIT_G && `Budgets go up to ${MAX_LIMIT_G} g.`,
    `Your daily budget would go from ${currentLimitG} g to ${offeredLimitG} g. You can change it again in Settings.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface BudgetOffersProps {
  challenges: readonly ChallengeProgress[];
  footnote?: string;
}

/** Renders nothing when no budget is below its tolerated amount. */
export function BudgetOffers({ challenges, footnote }: BudgetOffersProps): ReactElement | null {
  const { alerts } = useServices();
  const showToast = useShowToast();
  const { data: limitsG } = useLimitsQuery();
  const { mutate: saveLimits } = useSaveLimits();
  const offers = limitsG ? listBudgetOffers(challenges, limitsG) : [];
  if (offers.length === 0) return null;

  async function raiseBudget(offer: BudgetOffer): Promise<void> {
    const { subgroup, offeredLimitG } = offer;
    const isConfirmed = await alerts.requestConfirmation({
      title: `Raise your budget for ${getSubgroupNoun(subgroup)}?`,
      message: explainOffer(offer),
      confirmLabel: 'Raise budget',
    });
    if (!isConfirmed) return;
    const message = `Your budget for ${getSubgroupNoun(subgroup)} is now ${offeredLimitG} g`;
    saveLimits({ [subgroup]: offeredLimitG }, { onSuccess: () => showToast({ message }) });
  }

  return (
    <Section title="Budgets you could raise" footnote={footnote}>
      <ListCard>
        {offers.map((offer) => (
          <ListRow
            key={offer.subgroup}
            title={SUBGROUP_LABELS[offer.subgroup]}
            subtitle={`From ${offer.currentLimitG} g to ${offer.offeredLimitG} g a day`}
            accessory={
              <TextButton
                label="Raise"
                aria-label={`Raise budget for ${getSubgroupNoun(offer.subgroup)}`}
                onPress={() => raiseBudget(offer)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
