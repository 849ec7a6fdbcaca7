import {
  Button,
  ConfirmSheet,
  ListRow,
  MemberAvatar,
  RowGroup,
  SectionHeader,
  Sheet,
} from '../../../components';
import { formatCount } from '../../../lib/numberFormats';

function SkippedLines({ lines }) {
  return (
    <RowGroup>
      {lines.map(({ lineNumber, text, reason }) => (
        <ListRow
          key={lineNumber}
          title={text}
          subtitle={`Line ${lineNumber}: ${reason}`}
          subtitleColor="warning"
        />
      ))}
    </RowGroup>
  );
}

/** Shows how a list of names was parsed, before anyone is added. */
export function NameListSheet({ preview: { names, skippedLines }, onConfirm, onClose }) {
  if (names.length === 0) {
    return (
      <Sheet
        title="Nobody to add"
        footer={<Button label="Edit the list" onPress={onClose} />}
        onClose={onClose}
      >
        <SkippedLines lines={skippedLines} />
      </Sheet>
    );
  }

  const hasSkippedLines = skippedLines.length > 0;
  return (
    <ConfirmSheet
      title="Check the names"
      message={
        hasSkippedLines
          ? `${formatCount(skippedLines.length, 'line')} will be left out. The reasons are below the names.`
          : 'This is how they will appear on the rota.'
      }
      confirmLabel={`Add ${formatCount(names.length, 'person', 'people')}`}
      cancelLabel="Edit the list"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <RowGroup>
        {names.map((name) => (
          <ListRow key={name} title={name} leading={<MemberAvatar name={name} size={36} />} />
        ))}
      </RowGroup>
      {hasSkippedLines && <SectionHeader title="Left out" />}
      {hasSkippedLines && <SkippedLines lines={skippedLines} />}
    </ConfirmSheet>
  );
}
