import { useForm, useWatch } from 'react-hook-form';
import { getWeekday } from '../../../lib/dates';
import { buildNewShift, normaliseBreakText, toShiftFormValues } from '../lib/shiftFormValues';
import { useRoleLabels, useSaveShiftMutation, useShiftPreviewQuery } from './shiftQueries';

function toEditorValues(shift) {
  const weekday = shift.weekday ?? getWeekday(shift.date);
  return { ...toShiftFormValues({ ...shift, weekday }), note: shift.note ?? '', version: shift.version };
}

/** The form, preview and save request of the editor, for a stored `shift` or a new one in `cell`. */
export function useShiftForm({ rotaWeek, shift, cell }) {
  const form = useForm({ defaultValues: toEditorValues(shift ?? buildNewShift(cell, rotaWeek.shifts)) });
  const { label, note, version, ...assignment } = useWatch({ control: form.control });
  const roleLabels = useRoleLabels(rotaWeek.branchId, rotaWeek.members);
  const saveMutation = useSaveShiftMutation();
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;

  const buildBody = ({ weekday, breakMin, ...values }) => ({
    ...values,
    id: shift?.id,
    branchId: rotaWeek.branchId,
    date: rotaWeek.days[weekday - 1].date,
    breakMin: normaliseBreakText(breakMin),
  });
  // Only a known label is previewed, so that typing one does not send a request for each character.
  const previewBody = buildBody({ ...assignment, label: roleLabels.includes(label) ? label : '' });
  // Once the shift is stored, another preview would report it as an overlap with itself.
  const previewQuery = useShiftPreviewQuery(previewBody, { isEnabled: !isSaving });
  const latestShift = rotaWeek.shifts.find(({ id }) => id === shift?.id) ?? shift;

  return {
    form,
    date: previewBody.date,
    previewQuery,
    latestShift,
    isStale: !isSaving && latestShift?.version !== version,
    reloadForm: () => form.reset(toEditorValues(latestShift)),
    saveShift: (values) => saveMutation.mutateAsync(buildBody(values)),
  };
}
