import { t } from '@lingui/core/macro';
import type { CalendarEvent } from '../../../application/ports/CalendarPort';
import { BILL_UNITS } from '../../../domain/money/currencies';
import type { BiddingZone, Country } from '../../../domain/places/Country';
import type { Appliance } from '../../../domain/planning/Appliance';
import { getMeanOwnPrice, type OwnPrices } from '../../../domain/planning/ownPrice';
import type { Plan, RunCost } from '../../../domain/planning/plan';
import { shiftDecimal } from '../../../domain/shared/decimal';
import { countMinutes } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { createBillScale, getScaleLabel } from '../../i18n/priceFormatter';
import { explainCalculation } from '../Common/calculation';
import type { Figure } from '../Common/Figure';
import { getPriceAreaName, getQuotedAreaName } from '../Prices/priceFigures';
import { explainOwnPrice } from '../Prices/priceSteps';
import { listRateSteps } from '../Prices/rateSteps';
import {
  formatDuration,
  formatNeeds,
  formatTypedNumber,
  getApplianceName,
} from './applianceLabels';
import { formatForecastShare, formatPlanCost, getPlanAmounts, getShownRun } from './planLabels';

export interface PlanContext {
  appliance: Appliance;
  country: Country;
  zone: BiddingZone | null;
  formatter: Formatter;
  ownPrices: OwnPrices | null;
}

/** "30 kWh × 18.90 ct/kWh = €5.67". */
function explainRunCost(cost: RunCost, { appliance, formatter }: PlanContext): string {
  const { energyKWh } = appliance;
  const scale = createBillScale(formatter.conversion);
  const { exponent } = BILL_UNITS[formatter.conversion.currency];
  return explainCalculation(
    {
      operands: [scale.convert(cost.meanEurPerMWh), energyKWh],
      countDecimals: () => scale.decimals,
      formatExpression: (price) =>
        `${formatTypedNumber(energyKWh, formatter)} kWh × ${price} ${getScaleLabel(scale)}`,
      compute: (price) => shiftDecimal(price, -exponent) * energyKWh,
      result: formatter.toShownAmount(cost.euros),
      formatResult: formatter.formatMoney,
    },
    formatter,
  );
}

function listDurationSteps({ run }: Plan, { appliance, formatter }: PlanContext): string[] {
  if (!('powerKw' in appliance.draw)) return [];
  const energy = formatTypedNumber(appliance.energyKWh, formatter);
  const power = formatTypedNumber(appliance.draw.powerKw, formatter);
  const duration = formatDuration(countMinutes(run));
  return [t`Running time: ${energy} kWh ÷ ${power} kW = ${duration}`];
}

function listCostSteps(plan: Plan, context: PlanContext): string[] {
  const { run, immediateRun } = plan;
  const { formatter, ownPrices } = context;
  const amounts = getPlanAmounts(plan, formatter);
  if (!run.cost || !amounts) return [];

  const ownPrice = ownPrices && getMeanOwnPrice(ownPrices.intervals, run);
  const price = ownPrice
    ? explainOwnPrice(ownPrice, formatter)
    : formatter.formatPriceWithUnit(run.cost.meanEurPerMWh);
  const costCalculation = explainRunCost(run.cost, context);
  const steps = [t`Average price over the run: ${price}`, t`Cost: ${costCalculation}`];
  if (amounts.saving !== null && immediateRun.cost) {
    const { formatMoney } = formatter;
    const immediateCalculation = explainRunCost(immediateRun.cost, context);
    const cost = amounts.cost < 0 ? `(${formatMoney(amounts.cost)})` : formatMoney(amounts.cost);
    const calculation = `${formatMoney(amounts.immediateCost)} − ${cost} = ${formatMoney(amounts.saving)}`;
    steps.push(t`Starting now: ${immediateCalculation}`, t`Saving: ${calculation}`);
  }
  return [...steps, ...listRateSteps(formatter, ownPrices?.conversion)];
}

function listForecastSteps({ goal, run }: Plan, formatter: Formatter): string[] {
  if (goal !== 'greenest' || run.renewablePctOfLoad === null) return [];
  return [formatForecastShare(run.renewablePctOfLoad, formatter)];
}

function formatStatement(plan: Plan, period: string, context: PlanContext): string {
  const { appliance, country, zone, formatter, ownPrices } = context;
  const name = getApplianceName(appliance);
  const needs = formatNeeds(appliance, formatter);
  if (plan.goal === 'greenest' || !zone) {
    const area = getAreaName(country.code);
    const share = formatter.formatFixedPercent(plan.run.renewablePctOfLoad);
    return t`${area}: the greenest time for “${name}” (${needs}) is ${period}, when renewables are forecast to cover ${share} of demand`;
  }
  const area = getQuotedAreaName({ country, zone });
  const cost = formatter.formatMoney(getPlanAmounts(plan, formatter)!.cost);
  return ownPrices
    ? t`${area}: the cheapest time for “${name}” (${needs}) is ${period}, at ${cost} with my tariff`
    : t`${area}: the cheapest time for “${name}” (${needs}) is ${period}, at ${cost} wholesale, before taxes`;
}

export function getPlannerTitle(): string {
  return t({ message: 'Best time', comment: 'Card title: when to run an appliance' });
}

export function describePlan(plan: Plan, context: PlanContext): Figure {
  const { country, zone, formatter } = context;
  const shownRun = getShownRun(plan);
  const period = formatter.formatPeriod(shownRun);
  const hasPrice = zone !== null && plan.run.cost !== null;
  return {
    title: getPlannerTitle(),
    priceZones: hasPrice ? [zone.code] : [],
    areaName: hasPrice ? getPriceAreaName({ country, zone }) : getAreaName(country.code),
    headline: formatter.formatSpan(shownRun),
    period,
    meaning:
      plan.goal === 'cheapest'
        ? t`The cheapest unbroken run that starts now or on a later quarter hour and is ready in time. Of equally cheap ones, this is the earliest. It assumes an even draw, and its end is rounded up to the quarter hour.`
        : t`The unbroken run with the highest forecast share of renewables that is ready in time. The forecast compares renewable generation with the whole country’s demand, so it can pass 100%.`,
    arithmetic: [
      ...listDurationSteps(plan, context),
      ...listForecastSteps(plan, formatter),
      ...listCostSteps(plan, context),
    ],
    statement: formatStatement(plan, period, context),
    qualifiers: plan.isProvisional ? ['preliminary'] : [],
  };
}

export function createPlanEvent(
  plan: Plan,
  { appliance, formatter, ownPrices }: PlanContext,
): CalendarEvent {
  const name = getApplianceName(appliance);
  const amounts = getPlanAmounts(plan, formatter);
  const notes = [
    formatNeeds(appliance, formatter),
    ...listForecastSteps(plan, formatter),
    amounts && formatPlanCost({ ...amounts, saving: null }, ownPrices !== null, formatter),
    plan.isProvisional && t`This plan is provisional. Check it again in Wattvane.`,
  ];
  return {
    ...getShownRun(plan),
    title:
      plan.goal === 'cheapest'
        ? t({ message: `${name}: cheapest time`, comment: 'Calendar event for an appliance' })
        : t({ message: `${name}: greenest time`, comment: 'Calendar event for an appliance' }),
    notes: notes.filter(Boolean).join('\n'),
  };
}
