import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['Expense'][], nextCursor: string | null }>} */
export async function fetchExpensePage(params) {
  const { data } = await httpClient.get('/expenses', { params });
  return data;
}

/** @returns {Promise<Schemas['ExpenseTotals']>} */
export async function fetchExpenseTotals(scope) {
  const { data } = await httpClient.get('/expense-totals', { params: { scope } });
  return data;
}

/** @returns {Promise<Schemas['Expense']>} */
export async function fetchExpense(expenseId) {
  const { data } = await httpClient.get(`/expenses/${expenseId}`);
  return data;
}

/**
 * @param {Schemas['ExpenseBody']} body
 * @returns {Promise<Schemas['Expense']>}
 */
export async function submitExpense(body) {
  const { data } = await httpClient.post('/expenses', body);
  return data;
}

/** @returns {Promise<Schemas['Expense']>} */
export async function approveExpense(expenseId) {
  const { data } = await httpClient.post(`/expenses/${expenseId}/approve`);
  return data;
}

/** @returns {Promise<Schemas['Expense']>} */
export async function rejectExpense({ id, reason }) {
  const { data } = await httpClient.post(`/expenses/${id}/reject`, { reason });
  return data;
}

export async function withdrawExpense(expenseId) {
  await httpClient.delete(`/expenses/${expenseId}`);
}
