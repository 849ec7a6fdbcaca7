export { PayPeriodStepper } from './components/PayPeriodStepper';
export { PayRulesForm } from './components/PayRulesForm';
export { usePayRulesQuery } from './hooks/payRuleQueries';
export { describeAbsence, describeOvertime, formatPay, formatPayPeriod } from './lib/payFormats';
export { PAY_TOPICS } from './lib/payTopics';
