import { cumsum, least, range } from 'd3-array';
import type { Nutrients } from '../records';
import { sumNutrient, type NutrientName } from './nutrients';
import type { Product } from './products';

/** The part of the carbohydrate that comes from drinks when foods and water are also selected. */
const DRINK_CARB_FRACTION = 0.3;
/** The changes to the number of drinks that are tried, in order of preference. */
const DRINK_COUNT_OFFSETS = [0, 1, -1, 2, -2];
/** The search stops at the first combination that is this close to the target. */
const ACCEPTABLE_ERROR_FRACTION = 0.04;

/**
 * Takes servings from `products` in rotation. Their total of `nutrient` is the one nearest to
 * `amount`, except that fluid never exceeds it.
 */
export function selectServings(
  products: readonly Product[],
  nutrient: NutrientName,
  amount: number,
): Product[] {
  const sources = products.filter((product) => product[nutrient] >= 1);
  const minFraction = nutrient === 'fluidMl' ? 1 : 0.5;
  const servings: Product[] = [];
  let remaining = amount;
  let next = sources[0];
  while (next && remaining >= next[nutrient] * minFraction) {
    servings.push(next);
    remaining -= next[nutrient];
    next = sources[servings.length % sources.length];
  }
  return servings;
}

/** Returns `products` starting from each of its indexes. An empty list has one rotation. */
function listRotations(products: readonly Product[]): Product[][] {
  return range(Math.max(products.length, 1)).map((start) => [
    ...products.slice(start),
    ...products.slice(0, start),
  ]);
}

interface CarbSources {
  drinks: readonly Product[];
  foods: readonly Product[];
}

/** Returns how many of the `drinks` servings can replace `foods` before sodium exceeds `deficit`. */
function countDrinksWithinSodium({ drinks, foods }: CarbSources, deficit: Nutrients): number {
  const foodMgPerGram = sumNutrient(foods, 'sodiumMg') / sumNutrient(foods, 'carbG');
  const maxExtraMg = Math.max(deficit.sodiumMg - deficit.carbG * foodMgPerGram, 0);
  const extraTotalsMg = cumsum(drinks, ({ sodiumMg, carbG }) => sodiumMg - carbG * foodMgPerGram);
  return [...extraTotalsMg].findLastIndex((extraMg) => extraMg <= maxExtraMg) + 1;
}

/**
 * Returns the servings of drinks and foods whose carbohydrate is nearest to `deficit.carbG`.
 * Without `hasPlainDrink`, the drinks also have to supply the fluid.
 */
export function selectCarbServings(
  products: CarbSources & { hasPlainDrink: boolean },
  deficit: Nutrients,
): CarbSources {
  const areDrinksOptional = products.foods.length > 0 && products.hasPlainDrink;
  const fluidDrinks = selectServings(products.drinks, 'fluidMl', deficit.fluidMl);
  const allowedDrinks = areDrinksOptional
    ? fluidDrinks.slice(0, countDrinksWithinSodium({ ...products, drinks: fluidDrinks }, deficit))
    : fluidDrinks;
  const drinkFraction = areDrinksOptional ? DRINK_CARB_FRACTION : 1;
  const preferredCount = Math.min(
    selectServings(products.drinks, 'carbG', deficit.carbG * drinkFraction).length,
    allowedDrinks.length,
  );

  const options: (CarbSources & { errorG: number })[] = [];
  for (const foodOrder of listRotations(products.foods)) {
    for (const offset of DRINK_COUNT_OFFSETS) {
      const drinks = allowedDrinks.slice(0, Math.max(preferredCount + offset, 0));
      const remainingG = deficit.carbG - sumNutrient(drinks, 'carbG');
      const foods = selectServings(foodOrder, 'carbG', remainingG);
      const errorG = Math.abs(remainingG - sumNutrient(foods, 'carbG'));
      if (errorG <= deficit.carbG * ACCEPTABLE_ERROR_FRACTION) return { drinks, foods };
      options.push({ drinks, foods, errorG });
    }
  }
  return least(options, ({ errorG }) => errorG) ?? { drinks: [], foods: [] };
}
