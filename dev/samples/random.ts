import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Both bounds are included. */
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  nextUuid(): string;
}

const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator, so that one `seed` always yields the same records and ids. */
export function createRandom(seed: number): Random {
  let state = (seed * 7919 + 104_729) % MODULUS;

  function nextInteger(minimum: number, maximum: number): number {
    state = (state * 48_271) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  }

  return {
    nextInteger,
    pickItem: items => items[nextInteger(0, items.length - 1)],
    nextUuid: () => createUuid({ random: new Uint8Array(16).map(() => nextInteger(0, 255)) }),
  };
}
