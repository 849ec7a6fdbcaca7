export function buildNotification(overrides) {
  return {
    id: 'notification-1',
    kind: 'expense',
    title: 'Maya approved your £18.40 expense',
    body: 'Travel · Mon 11 Jan',
    path: '/expenses',
    createdAt: '2027-01-11T17:40:00.000Z',
    date: '2027-01-11',
    time: '17:40',
    isRead: false,
    ...overrides,
  };
}
