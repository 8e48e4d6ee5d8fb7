/** Each list starts short, so that a long one does not bury the next. */
export const SHORT_LIMITS = { dueToday: 5, overdue: 5, ready: 5 };

export const MORE_AT_A_TIME = 100;

const item = (type, section = '', extra = {}) => ({
  id: `${type} ${section}`,
  type,
  section,
  ...extra,
});

function sectionItems(section, { counts, rows }) {
  const shown = rows[section];
  if (shown.length === 0 && section !== 'dueToday') return [];
  const hidden = counts[section] - shown.length;
  const canShorten = shown.length > SHORT_LIMITS[section];
  return [
    item('heading', section),
    ...shown.map((order) => ({ id: order.id, type: 'order', order })),
    shown.length === 0 && item(counts.doneToday > 0 ? 'allDone' : 'nothingDue'),
    (hidden > 0 || canShorten) && item('more', section, { hidden, canShorten }),
  ];
}

function workItems(dashboard) {
  const { customers, pending, completed, overdue, longWaits, owedAfterDelivery } = dashboard.counts;
  if (customers === 0) return [item('noCustomers')];
  if (pending + completed === 0) return [item('noOrders')];
  return [
    overdue > 0 && item('overdueAlert'),
    ...Object.keys(SHORT_LIMITS).flatMap((section) => sectionItems(section, dashboard)),
    longWaits > 0 && item('longWaits'),
    owedAfterDelivery > 0 && item('debt'),
    item('week'),
  ];
}

/** The Dashboard from top to bottom, as the items of one virtualized list. */
export const dashboardItems = (dashboard) =>
  [item('counts'), ...workItems(dashboard)].filter(Boolean);
