export const notifications = {
  kind: {
    doc_received: 'Document received',
    doc_returned: 'Document returned',
    task_assigned: 'Task assigned to you',
    task_due: 'Task due soon',
    partner_request: 'Link request',
  },
  stranded_one: 'A document needs reassignment',
  stranded_other: '{{count}} documents need reassignment',
  from: 'From {{name}}',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  unreadMany: 'More than {{count}} unread',
  empty: {
    title: 'No alerts yet',
    message: 'Documents and tasks that reach you, and reminders, are listed here.',
  },
  device: {
    channel: 'Documents and tasks',
    body: 'Open Docflow to see it.',
    summary: '{{count}} new alerts',
    summaryBody: 'Open Docflow to see them.',
    label: 'Show on this device',
    description: 'They never show a title or a name.',
    denied: 'Notifications are blocked. Allow them for Docflow in the system’s or the browser’s settings.',
    listStillWorks: 'The Alerts list works without them.',
  },
} as const;
