import { Banner } from '../../../components';

/** Returns why the previewed shift cannot be saved, or undefined. */
export function getPreviewRefusal({ data, error }) {
  return error?.code === 'validation_failed' ? error.message : data?.blocker?.message;
}

export function ShiftPreviewNotice({ previewQuery }) {
  const refusal = getPreviewRefusal(previewQuery);
  if (refusal) return <Banner tone="danger" message={refusal} />;

  const warnings = previewQuery.data?.warnings ?? [];
  return (
    warnings.length > 0 && (
      <Banner tone="warning" message={warnings.map(({ message }) => message).join('\n')} />
    )
  );
}
