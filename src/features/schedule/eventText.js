// Each function takes a Date or an ISO string, and uses the phone's locale and time zone.

const createFormatter = options => startsAt =>
  new Intl.DateTimeFormat(undefined, options).format(new Date(startsAt));

const TIME_OF_DAY = { hour: 'numeric', minute: '2-digit' };

/** `Sat 9:00 AM` */
export const formatEventTime = createFormatter({ weekday: 'short', ...TIME_OF_DAY });

/** `9:00 AM` */
export const formatTimeOfDay = createFormatter(TIME_OF_DAY);

/** `Sat, Apr 17, 2027` */
export const formatEventDate = createFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** `Apr` */
export const formatMonth = createFormatter({ month: 'short' });
