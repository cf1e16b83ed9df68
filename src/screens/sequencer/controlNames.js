export const channelName = (row) => `Channel ${row + 1}`;

export const stepName = (row, step) => `${channelName(row)} step ${step + 1}`;
