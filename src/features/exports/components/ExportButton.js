import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Banner, Button, IconButton, OptionSheet } from '../../../components';
import { useExportMutation } from '../hooks/useExportMutation';

const FORMAT_OPTIONS = [
  {
    value: 'csv',
    label: 'Spreadsheet (CSV)',
    description: 'For Excel or payroll software',
    icon: FileSpreadsheet,
    tone: 'success',
  },
  { value: 'pdf', label: 'PDF', description: 'To read or print', icon: FileText, tone: 'info' },
];

/**
 * @param {object} props
 * @param {{ path: string, params: object, name: string }} [props.source] Undefined disables the button.
 * @param {string} [props.warning] Shown under the formats.
 * @param {boolean} [props.isPrimary] A full button instead of a top bar icon.
 */
export function ExportButton({ title, subtitle, source, warning, isPrimary = false }) {
  const exportMutation = useExportMutation(source);
  const [isOpen, setIsOpen] = useState(false);
  const Trigger = isPrimary ? Button : IconButton;

  return (
    <>
      <Trigger
        icon={Share}
        label="Export"
        isDisabled={!source}
        isLoading={exportMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          subtitle={subtitle}
          options={FORMAT_OPTIONS}
          footer={Boolean(warning) && <Banner tone="warning" message={warning} />}
          onSelect={exportMutation.mutate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
