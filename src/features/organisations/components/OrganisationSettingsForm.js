import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { FormScreen, IconTile, ListRow, RowGroup, SelectField, showToast } from '../../../components';
import { useSaveOrganisationMutation } from '../hooks/organisationQueries';
import { OrganisationFields } from './OrganisationFields';

export function OrganisationSettingsForm({
  organisation: { canChangeTimezone, ...settings },
  options,
  onSaved,
}) {
  const form = useForm({ values: settings, resetOptions: { keepDirtyValues: true } });
  const saveMutation = useSaveOrganisationMutation();

  async function saveOrganisation(values) {
    await saveMutation.mutateAsync(values);
    showToast('Settings saved');
    onSaved();
  }

  return (
    <FormScreen form={form} title="Organisation" submitLabel="Save settings" onSubmit={saveOrganisation}>
      <OrganisationFields
        control={form.control}
        options={options}
        canChangeTimezone={canChangeTimezone}
        leaveYearHint="Changing this recounts everyone's leave balance."
      />
      <SelectField
        control={form.control}
        name="currency"
        label="Currency"
        hint="Amounts you've already entered aren't converted."
        options={options.currencies}
      />
      {!canChangeTimezone && (
        <RowGroup>
          <ListRow
            title={options.timezones.find(({ value }) => value === settings.timezone)?.label}
            subtitle="Your time zone is fixed now that there are shifts or clock-ins."
            leading={<IconTile icon={Lock} tone="neutral" />}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
