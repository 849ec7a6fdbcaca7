import { SelectField, TextField } from '../../../components';
import { addMonths, formatDateAs } from '../../../lib/dates';

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, monthIndex) => ({
  value: monthIndex + 1,
  label: formatDateAs(addMonths('2000-01-01', monthIndex), 'MMMM'),
}));

/** The fields that creating and editing an organisation share. */
export function OrganisationFields({ control, options, canChangeTimezone = true, leaveYearHint }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Organisation name"
        requiredMessage="Give your organisation a name."
        autoCapitalize="words"
        autoComplete="organization"
      />
      {canChangeTimezone && (
        <SelectField
          control={control}
          name="timezone"
          label="Time zone"
          hint="This is fixed once there's a shift or a clock-in."
          options={options.timezones}
        />
      )}
      <SelectField
        control={control}
        name="holidayRegion"
        label="Bank holidays"
        options={options.holidayRegions}
      />
      <SelectField
        control={control}
        name="leaveYearStartMonth"
        label="Leave year starts in"
        hint={leaveYearHint}
        options={MONTH_OPTIONS}
      />
    </>
  );
}
