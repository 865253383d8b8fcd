import { createAccountFixture } from '../../test/factories';
import { getQuota } from './account';

it('is exhausted on the last day of a month with 3 plans used', () => {
  const account = createAccountFixture({ aiPlansUsedThisMonth: 3, quotaResetsOn: '2027-02-01' });

  expect(getQuota(account, '2027-01-31', false)).toMatchObject({ usedCount: 3, isExhausted: true });
});

it('resets the cached counter on the reset date', () => {
  const account = createAccountFixture({ aiPlansUsedThisMonth: 3, quotaResetsOn: '2027-02-01' });

  expect(getQuota(account, '2027-02-01', false)).toMatchObject({
    usedCount: 0,
    isExhausted: false,
  });
});

it('applies the Pro limit to a provisional purchase', () => {
  const account = createAccountFixture({ aiPlansUsedThisMonth: 3 });

  expect(getQuota(account, '2027-01-13', true)).toMatchObject({ limit: 200, isExhausted: false });
});
