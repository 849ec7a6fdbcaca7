/** The topics whose change can alter worked hours, overtime or pay. */
export const PAY_TOPICS = ['time', 'payroll', 'members', 'organisation'];
