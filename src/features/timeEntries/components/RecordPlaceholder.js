import { ListPlaceholder, Placeholder } from '../../../components';

/** The shape of an entry or an amendment while it loads. */
export function RecordPlaceholder() {
  return (
    <>
      <Placeholder height={126} />
      <Placeholder width="30%" height={22} />
      <ListPlaceholder rowCount={3} />
    </>
  );
}
