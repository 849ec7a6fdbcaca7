// Role labels are free text, so they are compared without regard to case.
export const isSameLabel = (first, second) => first.toLowerCase() === second.toLowerCase();

export const includesLabel = (roleLabels, label) =>
  roleLabels.some((roleLabel) => isSameLabel(roleLabel, label));

/** Anyone can work a shift without a label, and a member whose profile lists no roles can work any shift. */
export const canWorkLabel = (roleLabels, label) =>
  !label || roleLabels.length === 0 || includesLabel(roleLabels, label);
