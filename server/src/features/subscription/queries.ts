import type { Plan } from '@league/contract';
import type { ClubContext } from '../../context.ts';

export function getPlan({ club, settings }: ClubContext): Plan {
  return {
    name: 'Club plan',
    currency: 'GBP',
    pricePence: settings.PLAN_PRICE_PENCE,
    interval: 'month',
    trialDays: settings.TRIAL_DAYS,
    canStartTrial: club.subscriptionStatus === 'none',
  };
}
