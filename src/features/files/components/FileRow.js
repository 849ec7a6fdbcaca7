import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { ActivityIndicator } from 'react-native';
import { IconTile, ListRow } from '../../../components';
import { useTheme } from '../../../theme';
import { useOpenFile } from '../hooks/useOpenFile';
import { isImageType } from '../lib/images';

/** A row of a `RowGroup` that opens `file`. Other props go to `ListRow`. */
export function FileRow({ file, title = file.name, ...rowProps }) {
  const { colors } = useTheme();
  const { openFile, isOpening } = useOpenFile(file, title);
  const isImage = isImageType(file.contentType);

  return (
    <ListRow
      title={title}
      subtitle={isImage ? 'Photo' : 'PDF'}
      leading={
        isImage ? <IconTile icon={ImageIcon} tone="info" /> : <IconTile icon={FileText} tone="violet" />
      }
      trailing={isOpening && <ActivityIndicator color={colors.primary} />}
      disabled={isOpening}
      onPress={openFile}
      {...rowProps}
    />
  );
}
