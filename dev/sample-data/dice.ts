/** Seeded chance: the same seed gives the same data. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  }

  /** Marsaglia's 32-bit xorshift. */
  private next(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return this.state >>> 0;
  }

  between = (low: number, high: number) => low + (this.next() / 2 ** 32) * (high - low);
  whole = (low: number, high: number) => Math.floor(this.between(low, high + 1));
  chance = (probability: number) => this.between(0, 1) < probability;
  pick = <Item>(items: readonly Item[]) => items[this.whole(0, items.length - 1)] as Item;
  cents = (lowReais: number, highReais: number) => this.whole(lowReais * 10, highReais * 10) * 10;

  id = (): string => {
    const hex = Array.from({ length: 4 }, () => this.next().toString(16).padStart(8, '0')).join('');
    return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-a$4-');
  };
}
