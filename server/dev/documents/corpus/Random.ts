import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

/** A seeded source of random choices: equal seeds give equal sequences. */
export class Random {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first values of neighbouring seeds are correlated.
    this.generator.jump();
  }

  nextFloat(min: number, max: number): number {
    return min + uniformFloat64(this.generator) * (max - min);
  }

  /** min and max are inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat(0, 1) < probability;
  }

  pickOne<const Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    const entries = items.map(item => ({item, order: this.nextFloat(0, 1)}));
    return entries.sort((first, second) => first.order - second.order).map(({item}) => item);
  }

  /** Replaces each # of pattern with a digit from 1 to 9. */
  fillDigits(pattern: string): string {
    return pattern.replace(/#/g, () => String(this.nextInteger(1, 9)));
  }
}
