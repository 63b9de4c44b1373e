export default {
  title: 'Alerts',
  tabs: 'Alerts to show',
  tab: { all: 'All', unread: 'Unread' },
  unread: 'New',
  markRead: 'Mark as read: {{title}}',
  markAllRead: 'Mark all as read',
  empty: {
    all: {
      title: 'No alerts yet',
      message: 'Replies and other news about your tickets appear here.',
    },
    unread: {
      title: 'You are up to date',
      message: 'Alerts that you have read stay under “All”.',
    },
  },
};
