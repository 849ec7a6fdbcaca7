import { Placeholder, QueryFallback, Screen, TopBar } from '../../components';
import { useTheme } from '../../theme';

const FIELD_COUNT = 5;

/** The loading or error state of a form whose values come from `query`. */
export function FormFallbackScreen({ title, query }) {
  const { radii } = useTheme();
  return (
    <Screen topBar={<TopBar title={title} />}>
      <QueryFallback
        query={query}
        placeholder={Array.from({ length: FIELD_COUNT }, (_, fieldIndex) => (
          <Placeholder key={fieldIndex} height={58} radius={radii.field} />
        ))}
      />
    </Screen>
  );
}
