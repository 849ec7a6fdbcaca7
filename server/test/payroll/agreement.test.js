import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumBy } from '../../src/lib/collections.js';
import { addDays } from '../../src/lib/dates.js';
import { createPeriodLock, putPayRules } from '../factories/payroll.js';
import { createBranch, createContract, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';
import { setUpServer } from '../support/setUpServer.js';

const FIRST_DATE = '2026-11-23';
const DAY_COUNT = 14;
// Each run makes about 30 requests.
const RUN_COUNT = 20;
const TIMEOUT_MS = 120_000;

const server = await setUpServer();

const dateArbitrary = fc.nat(DAY_COUNT - 1).map((dayIndex) => addDays(FIRST_DATE, dayIndex));
const rateArbitrary = fc.option(fc.integer({ min: 1000, max: 3000 }).map((pence) => pence / 100));

const rulesArbitrary = fc.record({
  weeklyThresholdHours: fc.constantFrom(null, 0, 12.5),
  dailyThresholdHours: fc.constantFrom(null, 7.25),
  overtimeMultiplier: fc.constantFrom(1, 1.33, 1.5),
  payPeriod: fc.oneof(
    fc.record({ type: fc.constant('monthly'), startDay: fc.constantFrom(1, 3, 26) }),
    fc.record({
      type: fc.constant('weekly'),
      weekCount: fc.constantFrom(1, 2, 4),
      anchorDate: dateArbitrary,
    }),
  ),
});

const entryArbitrary = fc.record({
  memberKey: fc.constantFrom('staff', 'manager'),
  branchIndex: fc.nat(1),
  date: dateArbitrary,
  endTime: fc.constantFrom('10:07', '16:20', '19:59', '00:31'),
  arrivesAfterLock: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  rules: rulesArbitrary,
  laterRules: rulesArbitrary,
  rates: fc.tuple(rateArbitrary, rateArbitrary),
  payRiseDate: dateArbitrary,
  lockDate: dateArbitrary,
  entries: fc.uniqueArray(entryArbitrary, {
    minLength: 8,
    maxLength: 20,
    selector: (entry) => entry.memberKey + entry.date,
  }),
});

const fetchBody = async (team, path, query) => (await team.owner.client.get(path, query)).body;
const pickHours = ({ workedMinutes, overtimeMinutes }) => ({ workedMinutes, overtimeMinutes });
const pickFigures = (figures) => ({ ...pickHours(figures), payPence: figures.payPence });

async function seedScenario({ rules, laterRules, rates, payRiseDate, lockDate, entries }) {
  const team = await createTeam(server);
  const branchIds = [team.branch.id, (await createBranch(team)).id];
  const rows = [];
  async function insertEntry({ memberKey, branchIndex, date, endTime }, values) {
    rows.push(
      await createTimeEntry(team, {
        membershipId: team[memberKey].id,
        branchId: branchIds[branchIndex],
        date,
        endTime,
        ...values,
      }),
    );
  }

  await putPayRules(team, rules);
  for (const member of [team.staff, team.manager])
    await createContract(team, member, { hoursPerWeek: 16, hourlyRate: rates[0] });
  for (const entry of entries.filter(({ arrivesAfterLock }) => !arrivesAfterLock)) await insertEntry(entry);

  const { startDate, endDate } = (await fetchBody(team, '/payroll', { date: lockDate })).period;
  await createPeriodLock(team, { startDate, endDate });
  await putPayRules(team, laterRules);
  await createContract(team, team.staff, { startDate: payRiseDate, hoursPerWeek: 10, hourlyRate: rates[1] });
  for (const entry of entries.filter(({ arrivesAfterLock }) => arrivesAfterLock)) {
    await insertEntry(entry, {
      status: 'approved',
      flags: entry.date >= startDate && entry.date <= endDate ? ['afterLock'] : [],
    });
  }
  return { team, branchIds, expectedMinutes: sumBy(rows, (row) => row.workedMinutes) };
}

async function assertAgreement(team, query) {
  const payroll = await fetchBody(team, '/payroll', query);
  const { startDate: fromDate, endDate: toDate } = payroll.period;
  const report = await fetchBody(team, '/reports/hours', { fromDate, toDate, branchId: query.branchId });

  expect(pickFigures(report.totals)).toEqual(pickFigures(payroll.totals));
  expect(report.members.map(pickFigures)).toEqual(payroll.members.map(pickFigures));
  expect(sumBy(report.weeks, (week) => week.overtimeMinutes)).toBe(payroll.totals.overtimeMinutes);
  expect(pickHours(await fetchBody(team, '/timesheets', query))).toEqual(pickHours(payroll.totals));
  for (const member of payroll.members) {
    const timesheet = await fetchBody(team, `/timesheets/${member.id}`, query);
    expect(pickFigures({ ...timesheet, ...timesheet.pay })).toEqual(pickFigures(member));
  }
  return { payroll, report };
}

it(
  'pays every minute once, with the same figures in timesheets, payroll and reports',
  async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const { team, branchIds, expectedMinutes } = await seedScenario(scenario);
        let paidMinutes = 0;

        for (let date = FIRST_DATE; paidMinutes < expectedMinutes || date < addDays(FIRST_DATE, DAY_COUNT);) {
          expect(date < '2027-03-01', `${expectedMinutes - paidMinutes} minutes are in no period`).toBe(true);
          const { payroll, report } = await assertAgreement(team, { date });
          const { payroll: branchPayroll } = await assertAgreement(team, { date, branchId: branchIds[0] });
          expect(pickFigures(report.branches[0])).toEqual(pickFigures(branchPayroll.totals));
          paidMinutes += payroll.totals.workedMinutes;
          date = addDays(payroll.period.endDate, 1);
        }

        const fullReport = await fetchBody(team, '/reports/hours', {
          fromDate: '2026-10-01',
          toDate: '2027-03-01',
        });
        expect([paidMinutes, fullReport.totals.workedMinutes]).toEqual([expectedMinutes, expectedMinutes]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: RUN_COUNT },
    );
  },
  TIMEOUT_MS,
);
