/** The options of every `fc.assert` call. The fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 200 };
