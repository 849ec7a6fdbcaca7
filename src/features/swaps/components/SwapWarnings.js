import { Banner } from '../../../components';

export function SwapWarnings({ warnings }) {
  return warnings.map((message) => <Banner key={message} tone="warning" message={message} />);
}
