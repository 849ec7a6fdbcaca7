import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PayRules']>} */
export async function fetchPayRules() {
  const { data } = await httpClient.get('/pay-rules');
  return data;
}

/**
 * @param {Schemas['PayRulesBody']} rules
 * @returns {Promise<Schemas['PayRules']>}
 */
export async function savePayRules(rules) {
  const { data } = await httpClient.put('/pay-rules', rules);
  return data;
}

/** @returns {Promise<Schemas['PayPeriod'][]>} The previous, current and next periods. */
export async function previewPayPeriods(payPeriod) {
  const { data } = await httpClient.post('/pay-rules/preview', { payPeriod });
  return data;
}
