export const dashboard = {
  asOf: 'As of {{time}}',
  stale: 'These are the last numbers that this device saw.',
  bar: '{{label}}: {{count}}',
  byState: { title: 'Documents by state', empty: 'No document has been routed yet' },
  overdue: { title: 'Overdue tasks', empty: 'No task is overdue' },
  pending: { title: 'Pending by department', empty: 'No document is pending' },
  tasks: { title: 'Unfinished tasks', empty: 'No unfinished tasks. Assign one to follow it here.' },
} as const;
