/** An exact rational number; `denominator` is positive. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** Parses digits with at most one decimal point. */
export function parseDecimal(text: string): Fraction {
  const [wholePart, decimals = ''] = text.split('.');
  return {
    numerator: BigInt(wholePart + decimals),
    denominator: BigInt(`1${'0'.repeat(decimals.length)}`),
  };
}

export function negateFraction({ numerator, denominator }: Fraction): Fraction {
  return { numerator: -numerator, denominator };
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
}

/** `numerator` must not be 0. */
export function invertFraction({ numerator, denominator }: Fraction): Fraction {
  const sign = numerator < 0n ? -1n : 1n;
  return { numerator: sign * denominator, denominator: sign * numerator };
}

/** Rounds half away from zero. */
export function roundToCents({ numerator, denominator }: Fraction): bigint {
  const sign = numerator < 0n ? -1n : 1n;
  return sign * ((sign * numerator * 200n + denominator) / (2n * denominator));
}
