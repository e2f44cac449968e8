import fc from 'fast-check';
import {createRecipeFields} from '../../dev/sampleData/fields';
import {calculateBatchCost} from '../../src/domain/costing';
import {Decimal} from '../../src/domain/decimal';
import {roundDecimalHalfUp} from '../../src/domain/rounding';
import {calculateCostPerUnit} from '../../src/domain/units';
import costingCases from '../fixtures/costing.json';
import publishedCases from '../fixtures/published.json';
import {
  COSTING_ARBITRARY,
  createDecimalArbitrary,
} from '../helpers/arbitraries';

const WAX = {
  id: 'wax',
  name: 'Soy',
  category: 'wax',
  packagePrice: '0',
  packageQty: '1',
  unit: 'kg',
};
const JAR = {
  id: 'jar',
  name: 'Jar',
  category: 'vessel',
  packagePrice: '13.99',
  packageQty: '12',
  unit: 'piece',
};
const JAR_ITEM = {
  id: 'item',
  materialId: 'jar',
  qtyPerCandle: '1',
  baseUnit: 'piece',
};

function calculateJars({recipe, ...overrides}) {
  return calculateBatchCost({
    recipe: createRecipeFields({
      waxMaterialId: 'wax',
      fragranceLoadPct: '0',
      wastePct: '0',
      ...recipe,
    }),
    items: [JAR_ITEM],
    materials: [WAX, JAR],
    candleCount: 24,
    isPaidTier: false,
    ...overrides,
  });
}

const roundFinely = value => roundDecimalHalfUp(value, 12);

test.each([...costingCases, ...publishedCases])(
  'reference case %#',
  ({expected, ...input}) => {
    const costing = calculateBatchCost(input);
    const rounded = Object.entries(expected).map(([name, text]) => [
      name,
      roundDecimalHalfUp(costing[name], text.split('.')[1].length),
    ]);
    expect(Object.fromEntries(rounded)).toEqual(expected);
  },
);

test('two packs of 12 at 13.99 total 27.98', () => {
  expect(calculateJars({}).totalCost).toBe('27.98');
});

test('the free tier has no wholesale price', () => {
  expect(calculateJars({})).not.toHaveProperty('wholesalePrice');
});

test('the margin is null when the price is 0', () => {
  expect(calculateJars({items: []})).toMatchObject({
    retailPrice: '0',
    retailMarginPct: null,
  });
});

test('a margin and fee of exactly 100% give a named error in place of the price', () => {
  const costing = calculateJars({
    recipe: {retailMarginPct: '75', feePct: '25'},
    isPaidTier: true,
  });
  expect(costing).toMatchObject({
    retailError: 'marginTooHigh',
    retailPrice: null,
  });
});

test.each([
  ['absent', [WAX], null],
  ['deleted', [WAX, {...JAR, deleted: true}], 'Jar'],
  ['now sold by weight', [WAX, {...JAR, unit: 'kg'}], 'Jar'],
])(
  'a material that is %s gives an error and no figure',
  (_, materials, name) => {
    expect(calculateJars({materials})).toEqual({
      error: {
        code: 'missingMaterials',
        missingMaterials: [{role: 'item', name}],
      },
    });
  },
);

test('a recipe that lacks a listed item gives an error and no figure', () => {
  expect(calculateJars({recipe: {itemIds: ['item', 'unsynced']}})).toEqual({
    error: {code: 'incompleteRecipe'},
  });
});

describe('properties', () => {
  function checkCostings(assertCosting) {
    fc.assert(
      fc.property(COSTING_ARBITRARY, input =>
        assertCosting(calculateBatchCost(input), input),
      ),
    );
  }

  test('wax plus fragrance equals the fill', () => {
    checkCostings(({waxG, fragranceG}, {recipe, candleCount}) => {
      expect(roundFinely(Decimal.add(waxG, fragranceG))).toBe(
        roundFinely(Decimal.mul(recipe.fillWeightG, candleCount)),
      );
    });
  });

  test('the retail price returns its target margin', () => {
    checkCostings(({retailPrice, unitCost, inputs}) => {
      const fees = Decimal.mul(retailPrice, inputs.feePct)
        .div(100)
        .plus(inputs.feeFixed);
      const marginPct = Decimal.sub(retailPrice, unitCost)
        .minus(fees)
        .div(retailPrice)
        .times(100);
      expect(roundFinely(marginPct)).toBe(roundFinely(inputs.retailMarginPct));
    });
  });

  test('waste changes no weight', () => {
    checkCostings(({waxG}, input) => {
      expect(
        calculateBatchCost({...input, recipe: {...input.recipe, wastePct: '0'}})
          .waxG,
      ).toBe(waxG);
    });
  });

  test('the result survives JSON', () => {
    checkCostings(costing => {
      expect(JSON.parse(JSON.stringify(costing))).toEqual(costing);
    });
  });

  test('equal packages in different units cost the same', () => {
    const conversions = fc.constantFrom(
      ['kg', 'g', '1000'],
      ['lb', 'oz', '16'],
      ['oz', 'g', '28.3495'],
    );
    const amounts = createDecimalArbitrary(1, 1000000);
    fc.assert(
      fc.property(
        amounts,
        amounts,
        conversions,
        (packagePrice, packageQty, [unit, otherUnit, factor]) => {
          const otherPackage = {
            packagePrice,
            packageQty: Decimal.mul(packageQty, factor),
            unit: otherUnit,
          };
          expect(calculateCostPerUnit(otherPackage)).toEqual(
            calculateCostPerUnit({packagePrice, packageQty, unit}),
          );
        },
      ),
    );
  });
});
