import { buildRotaWeek } from '../factories/rotaWeeks';
import { apiMock } from './renderApp';

/** Serves `rotaWeek`, and an empty unpublished week for any other date. Returns `rotaWeek`. */
export function mockRotaWeek(rotaWeek) {
  apiMock.onGet('/rotas').reply(({ params: { weekStart } }) => [
    200,
    weekStart === rotaWeek.weekStart
      ? rotaWeek
      : buildRotaWeek({
          id: `week-${weekStart}`,
          weekStart,
          status: 'draft',
          canEdit: rotaWeek.canEdit,
          shifts: [],
        }),
  ]);
  return rotaWeek;
}
