import { Button, DateTile, ListRow, Sheet } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { formatDateAs } from '../../../lib/dates';
import { ExpandableSection } from './ExpandableSection';

function renderNotice(notice, noticeIndex) {
  return (
    <ListRow
      key={noticeIndex}
      leading={<DateTile date={notice.date} showsMonth />}
      title={`${formatDateAs(notice.date, 'dddd')}, ${formatTimeRange(notice)}`}
      subtitle={notice.reason}
    />
  );
}

export function ResultSheet({ title, sections, onClose }) {
  return (
    <Sheet
      title={title}
      subtitle="Some shifts need a look"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {sections.map((section) => (
        <ExpandableSection
          key={section.title}
          title={section.title}
          items={section.notices}
          renderItem={renderNotice}
        />
      ))}
    </Sheet>
  );
}
