import { ListPlaceholder, QueryView, RowGroup, Sheet } from '../../../components';
import { usePatternsQuery } from '../hooks/patternQueries';
import { NoPatterns } from './NoPatterns';
import { PatternRow } from './PatternRow';

export function PatternPickerSheet({ branchId, onSelect, onCreate, onClose }) {
  const patternsQuery = usePatternsQuery(branchId);
  return (
    <Sheet title="Choose a pattern" onClose={onClose}>
      <QueryView
        query={patternsQuery}
        placeholder={<ListPlaceholder rowCount={2} />}
        empty={<NoPatterns onCreate={onCreate} />}
      >
        {(patterns) => (
          <RowGroup>
            {patterns.map((pattern) => (
              <PatternRow key={pattern.id} pattern={pattern} onPress={() => onSelect(pattern)} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
