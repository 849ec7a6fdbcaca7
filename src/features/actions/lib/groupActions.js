// The list is virtualised by group, so this bounds the rows that mount together.
const MAX_GROUP_SIZE = 10;

/** A leave request has a summary and three buttons, so it shares its card with no other item. */
const canJoinGroup = ({ items, urgency }, item) =>
  urgency === item.urgency && items.length < MAX_GROUP_SIZE && ![items[0].kind, item.kind].includes('leave');

/** Splits the sorted `items` into the groups that each share one card. */
export function groupActions(items) {
  const groups = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup && canJoinGroup(lastGroup, item)) {
      lastGroup.items.push(item);
    } else {
      groups.push({
        id: item.kind === 'leave' ? item.id : `group-${groups.length}`,
        urgency: item.urgency,
        startsSection: lastGroup?.urgency !== item.urgency,
        items: [item],
      });
    }
  }
  return groups;
}
