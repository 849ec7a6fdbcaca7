import { getQueryStatus, QueryFallback, Screen, TopBar } from '../../components';
import { PatternForm, usePatternQuery } from '../../features/patterns';
import { GridPlaceholder } from '../../features/rota';

export function PatternScreen({ navigation, route }) {
  const patternQuery = usePatternQuery(route.params.id);
  const pattern = patternQuery.data;

  if (getQueryStatus(patternQuery) !== 'ready') {
    return (
      <Screen isScrollable={false} topBar={<TopBar title="Edit pattern" />}>
        <QueryFallback query={patternQuery} placeholder={<GridPlaceholder />} />
      </Screen>
    );
  }
  return (
    <PatternForm
      key={pattern.id}
      branchId={pattern.branchId}
      pattern={pattern}
      onDone={() => navigation.goBack()}
    />
  );
}
