import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

/** Seeded choices. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start alike.
    this.generator.jump();
  }

  between = (min: number, max: number) => uniformInt(this.generator, min, max);
  chance = (probability: number) => this.between(0, 999_999) < probability * 1_000_000;
  pick = <Item>(items: readonly Item[]) => items[this.between(0, Math.max(0, items.length - 1))];
  fork = () => new Dice(this.between(0, 2 ** 31));

  /** One of the names, each as often as its weight. */
  weighted = <Name extends string>(weights: Record<Name, number>) =>
    this.pick(
      Object.entries<number>(weights).flatMap(([name, weight]) => Array<Name>(weight).fill(name as Name)),
    )!;
}
