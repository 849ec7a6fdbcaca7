/**
 * Awaits `query`, and replaces a violation of a listed constraint with its error.
 *
 * @param {Promise} query
 * @param {Record<string, () => Error>} errorFactoriesByConstraint
 */
export async function mapConstraintErrors(query, errorFactoriesByConstraint) {
  try {
    return await query;
  } catch (error) {
    const createError = errorFactoriesByConstraint[error.cause?.constraint];
    throw createError ? createError() : error;
  }
}
