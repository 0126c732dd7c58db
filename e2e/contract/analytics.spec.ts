import { expect } from '@playwright/test';
import { createProfile } from '../support/accounts';
import { testContract } from '../support/contract';

async function requestAnalytics(signIn, query) {
  const { api } = await signIn();
  const { id } = await createProfile(api);
  return (await api.get(`/profiles/${id}/analytics?${new URLSearchParams(query)}`)).data;
}

testContract('a new profile has no events', async ({ signIn }) => {
  expect(await requestAnalytics(signIn, {})).toMatchObject({
    range: '7d',
    metric: 'views',
    totalCount: 0,
    uniqueVisitorCount: 0,
    topCountries: [],
    topCities: [],
    topDevices: [],
    linkClicks: [],
  });
});

for (const dayCount of [7, 30, 90]) {
  testContract(`${dayCount}d has a bucket for each day`, async ({ signIn }) => {
    const { series, startDate, endDate } = await requestAnalytics(signIn, {
      range: `${dayCount}d`,
    });

    expect(series).toHaveLength(dayCount);
    expect([series[0].date, series.at(-1).date]).toEqual([startDate, endDate]);
  });
}

testContract('1y has 53 buckets dated on Mondays', async ({ signIn }) => {
  const { series } = await requestAnalytics(signIn, { range: '1y' });

  expect(series.map(({ date }) => new Date(date).getUTCDay())).toEqual(Array(53).fill(1));
});

testContract('endDate follows timeZone', async ({ signIn }) => {
  // These zones are 25 hours apart, so they never share a date.
  const western = await requestAnalytics(signIn, { timeZone: 'Pacific/Pago_Pago' });
  const eastern = await requestAnalytics(signIn, { timeZone: 'Pacific/Kiritimati' });

  expect(Date.parse(eastern.endDate)).toBeGreaterThan(Date.parse(western.endDate));
});

testContract('an unknown timeZone is rejected', async ({ signIn }) => {
  const problem = await requestAnalytics(signIn, { timeZone: 'Mars/Olympus' });

  expect(problem).toMatchObject({ status: 400, errors: [{ field: 'timeZone', code: 'invalid' }] });
});

testContract("another account's analytics are not found", async ({ signIn }) => {
  const { id } = await createProfile((await signIn()).api);
  const { api } = await signIn();

  expect((await api.get(`/profiles/${id}/analytics`)).status).toBe(404);
});
