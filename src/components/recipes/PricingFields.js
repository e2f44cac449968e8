import {View} from 'react-native';
import {isZero} from '../../domain/decimal';
import {calculatePriceMultiple, isMarginAchievable} from '../../domain/pricing';
import {useFormContext} from '../../hooks/useForm';
import {useIsPaidTier, useOpenPaywall} from '../../hooks/useTier';
import {FieldMessage} from '../forms/FieldFrame';
import {MoneyField, NumberField} from '../forms/textFields';
import {RowCard} from '../layout/Card';
import {Columns, Stack} from '../layout/Columns';
import {ListRow} from '../layout/ListRow';
import {SectionHeader} from '../layout/SectionHeader';

const LOCKED_CONTROLS = {
  Labor: 'costControls',
  Overhead: 'costControls',
  'Payment fees': 'costControls',
  'Wholesale margin': 'wholesale',
};

function describeMargin(marginPct, feePct, {formatNumber}) {
  if (
    !marginPct ||
    isZero(marginPct) ||
    !feePct ||
    !isMarginAchievable(marginPct, feePct)
  ) {
    return 'Profit as a share of the price, not a markup.';
  }
  return `Price is ${formatNumber(calculatePriceMultiple(marginPct, feePct), 2)} × cost. Margin is not markup.`;
}

function LockedControls() {
  const openPaywall = useOpenPaywall();
  return (
    <View>
      <SectionHeader title="With Pourbook Pro" />
      <RowCard>
        {Object.entries(LOCKED_CONTROLS).map(([title, reason]) => (
          <ListRow
            key={title}
            aria-label={`${title}, locked`}
            title={title}
            trailingIcon="lock-outline"
            onPress={() => openPaywall(reason)}
          />
        ))}
      </RowCard>
      <FieldMessage hint="These count as 0 on the free plan." />
    </View>
  );
}

function PaidControls({recipe, formatter}) {
  return (
    <View>
      <SectionHeader title="Labor and overhead per batch" />
      <Stack>
        <Columns>
          <NumberField name="laborMinutes" label="Labor time" suffix="min" />
          <MoneyField name="laborRatePerHour" label="Hourly rate" />
        </Columns>
        <MoneyField
          name="overheadPerBatch"
          label="Overhead"
          hint="This batch’s share of rent, power and insurance."
        />
      </Stack>
      <SectionHeader title="Payment fees per retail sale" />
      <Columns>
        <NumberField name="feePct" label="Payment fee" suffix="%" />
        <MoneyField name="feeFixed" label="Fixed fee" />
      </Columns>
      <SectionHeader title="Wholesale" />
      <NumberField
        name="wholesaleMarginPct"
        label="Wholesale margin"
        suffix="%"
        hint={describeMargin(recipe.wholesaleMarginPct, '0', formatter)}
      />
    </View>
  );
}

/** `recipe` is the parsed form with the tier applied; an invalid field is undefined. */
export function PricingFields({recipe}) {
  const {formatter, errors} = useFormContext();
  const isPaidTier = useIsPaidTier();
  return (
    <>
      <Columns>
        <NumberField
          name="wastePct"
          label="Waste"
          suffix="%"
          hint="Adds to the cost, not to what you pour."
        />
        <NumberField
          name="retailMarginPct"
          label="Retail margin"
          suffix="%"
          // A change to the fee can cause this error, so it does not wait for a blur.
          error={errors.retailMarginPct}
          hint={describeMargin(
            recipe.retailMarginPct,
            recipe.feePct,
            formatter,
          )}
        />
      </Columns>
      {isPaidTier ? (
        <PaidControls recipe={recipe} formatter={formatter} />
      ) : (
        <LockedControls />
      )}
    </>
  );
}
