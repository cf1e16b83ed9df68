const DATE_AND_TIME = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** An ISO date and time, in the device's language and time zone. */
export const formatDateTime = (iso) => DATE_AND_TIME.format(new Date(iso));
