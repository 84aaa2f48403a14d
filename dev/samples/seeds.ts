import { toIsoDate } from '../../src/domain/dates';
import type { ChangeSet } from '../../src/types/records';
import { buildBillSample } from './bills';
import { buildExtremeSample } from './extreme';
import { buildHouseholdSample } from './household';
import { buildLargeSample } from './large';

export function buildSeedRecords(seedName: string, rowCount: number): ChangeSet {
  const today = toIsoDate(Date.now());
  switch (seedName) {
    case 'household':
      return buildHouseholdSample(today);
    case 'extreme':
      return buildExtremeSample(today);
    case 'large':
      return buildLargeSample(today, rowCount);
    case 'bills':
      return buildBillSample(today, rowCount);
    default:
      throw new Error(`seed "${seedName}" is not none, household, extreme, large or bills`);
  }
}
