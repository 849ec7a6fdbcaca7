import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PayrollSummary']>} */
export async function fetchPayroll(params) {
  const { data } = await httpClient.get('/payroll', { params });
  return data;
}

/** @returns {Promise<Schemas['PayrollChecks']>} */
export async function fetchPayrollChecks(params) {
  const { data } = await httpClient.get('/payroll/checks', { params });
  return data;
}

export async function lockPeriod({ startDate, endDate }) {
  await httpClient.post('/payroll/locks', { startDate, endDate });
}

export async function unlockPeriod({ lockId }) {
  await httpClient.post(`/payroll/locks/${lockId}/unlock`);
}

export function getPayrollExportSource(period, branch) {
  return {
    path: '/payroll/export',
    params: { date: period.startDate, branchId: branch?.id },
    name: `Payroll ${period.startDate} to ${period.endDate} ${branch?.name ?? ''}`,
  };
}
